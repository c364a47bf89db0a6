export const SITE_ZONES = [
  'leftDeltoid',
  'rightDeltoid',
  'leftAbdomen',
  'rightAbdomen',
  'leftLowerAbdomen',
  'rightLowerAbdomen',
  'leftThigh',
  'rightThigh',
  'leftUpperArm',
  'rightUpperArm',
  'leftFlank',
  'rightFlank',
  'leftHip',
  'rightHip',
  'leftGlute',
  'rightGlute',
] as const;

export type SiteZone = (typeof SITE_ZONES)[number];
