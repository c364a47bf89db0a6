import { getDefaultRotationZones } from './compoundTemplates';

test('testosterone in mg starts with the intramuscular zones', () => {
  expect(getDefaultRotationZones('trt', 'mg')).toContain('leftGlute');
});

test('a TRT compound in IU starts with the same zones as a GLP-1', () => {
  expect(getDefaultRotationZones('trt', 'iu')).toEqual(getDefaultRotationZones('glp1', 'mg'));
});

test('an HRT compound starts with no zones', () => {
  expect(getDefaultRotationZones('hrt', 'mg')).toEqual([]);
});
