import { expect, test } from 'vitest';
import { readConfig } from './config';

const settings = {
  DATABASE_URL: 'postgres://127.0.0.1/cadra',
  MODEL_BASE_URL: 'http://127.0.0.1/v1',
  MODEL_NAME: 'model',
  MODEL_API_KEY: 'key',
};

test.each(Object.keys(settings))('a missing %s is named', (name) => {
  expect(() => readConfig({ ...settings, [name]: undefined })).toThrow(`${name} is not set`);
});

test('a blank setting counts as missing', () => {
  expect(() => readConfig({ ...settings, MODEL_NAME: ' ' })).toThrow('MODEL_NAME is not set');
});

test.each([
  ['PORT', 'eighty'],
  ['GLOBAL_DAILY_LIMIT', '0'],
  ['MODEL_BASE_URL', 'localhost:8080'],
])('an invalid %s is named', (name, value) => {
  expect(() => readConfig({ ...settings, [name]: value })).toThrow(`${name}: `);
});

test('an invalid DATABASE_URL is not quoted, since it can hold a password', () => {
  expect(() => readConfig({ ...settings, DATABASE_URL: 'mysql://user:secret@127.0.0.1' })).toThrow(
    /^Invalid settings: DATABASE_URL: must be a postgres:\/\/ URL$/,
  );
});

test('the server listens on loopback by default', () => {
  expect(readConfig(settings).HOST).toBe('127.0.0.1');
});
