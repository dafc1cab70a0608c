import { createDeviceServices } from '@holdall/device';
import { registerApp } from '@holdall/mobile';

registerApp(createDeviceServices({ serverUrl: '' }));
