import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phone } from './src/device/phone.ts';
import { Root } from './src/root.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, and rebuild.');

registerRootComponent(() => createElement(Root, { device: phone, apiUrl }));
