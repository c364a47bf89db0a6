export const LANGUAGES = ['en', 'ja', 'zh-Hans', 'de', 'fr', 'ko', 'es', 'pt-BR'] as const;

export type Language = (typeof LANGUAGES)[number];
