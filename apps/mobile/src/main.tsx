import { createDeviceServices } from '@holdall/device';
import { BUILD_CONFIG } from './buildConfig';
import { registerApp } from './registerApp';

registerApp(createDeviceServices(BUILD_CONFIG));
