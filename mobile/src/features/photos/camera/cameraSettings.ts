export interface CameraSettings {
  facing: 'back' | 'front';
  timerSeconds: 0 | 3 | 10;
  showsLastPhoto: boolean;
}

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  facing: 'back',
  timerSeconds: 0,
  showsLastPhoto: false,
};

export const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;
