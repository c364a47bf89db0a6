import { Platform } from 'react-native';

export interface LaunchOptions {
  /** Replaces the stored logbook with this sample data. */
  scenario: string | null;
  hasPro: boolean;
  isMenuVisible: boolean;
  /** Simulates the phone's text size setting in a browser; 2 is 200%. */
  textScale: number;
}

const MENU_STORAGE_KEY = 'cadra.menu';

/** Removes the parameters from the URL, so that a reload keeps what was entered since. */
function consumeUrlParameters(): LaunchOptions {
  const url = new URL(window.location.href);
  const scenario = url.searchParams.get('scenario');
  const hasPro = url.searchParams.get('pro') === '1';
  const textScale = Number(url.searchParams.get('textScale') ?? 1);
  const menu = url.searchParams.get('menu') ?? (scenario === null ? null : '0');
  if (menu !== null) sessionStorage.setItem(MENU_STORAGE_KEY, menu);

  ['scenario', 'pro', 'menu', 'textScale'].forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(window.history.state, '', url);
  const isMenuVisible = sessionStorage.getItem(MENU_STORAGE_KEY) !== '0';
  return { scenario, hasPro, isMenuVisible, textScale };
}

export const launchOptions: LaunchOptions =
  Platform.OS === 'web'
    ? consumeUrlParameters()
    : { scenario: null, hasPro: false, isMenuVisible: true, textScale: 1 };
