import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { createDeviceAuthenticator } from './authentication/createDeviceAuthenticator';
import { deviceScreenPrivacy } from './authentication/deviceScreenPrivacy';
import { disconnectedBilling } from './billing/disconnectedBilling';
import { deviceConnectivity } from './connectivity/deviceConnectivity';
import { openDeviceDatabase } from './database/openDeviceDatabase';
import { AndroidDateTimeInput } from './dateTimeInput/AndroidDateTimeInput';
import { IosDateTimeInput } from './dateTimeInput/IosDateTimeInput';
import { createDeviceFileExchange } from './files/createDeviceFileExchange';
import { createDevicePhotoStore } from './files/createDevicePhotoStore';
import { createPrivateDirectory } from './files/createPrivateDirectory';
import { createAppleHealthClient } from './health/createAppleHealthClient';
import { createHttpInsightsClient } from './insights/createHttpInsightsClient';
import { systemDeviceLocale } from './locale/systemDeviceLocale';
import { createDeviceNotificationScheduler } from './notifications/createDeviceNotificationScheduler';
import type { Services } from './Services';

export async function createDeviceServices(): Promise<Services> {
  const insightsUrl = process.env.EXPO_PUBLIC_INSIGHTS_URL;

  return {
    database: openDeviceDatabase(createPrivateDirectory('SQLite')),
    createId: randomUUID,
    appVersion: nativeApplicationVersion ?? '',
    flags: AsyncStorage,
    deviceLocale: systemDeviceLocale,
    notifications: createDeviceNotificationScheduler(),
    authenticator: createDeviceAuthenticator(),
    screenPrivacy: deviceScreenPrivacy,
    photos: createDevicePhotoStore(createPrivateDirectory('photos')),
    fileExchange: createDeviceFileExchange(),
    connectivity: deviceConnectivity,
    billing: disconnectedBilling,
    insights: insightsUrl ? createHttpInsightsClient(insightsUrl) : null,
    health: await createAppleHealthClient(),
    DateTimeInput: Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput,
    playSaveHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
