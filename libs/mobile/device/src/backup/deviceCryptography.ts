import { createNodeStyleCryptography } from '@holdall/domain';
import quickCrypto from 'react-native-quick-crypto';

export const deviceCryptography = createNodeStyleCryptography(quickCrypto);
