import '@expo/metro-runtime';
// Before the router, which reads the URL when its module loads.
import './launchOptions';
import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp';

registerRootComponent(DevApp);
