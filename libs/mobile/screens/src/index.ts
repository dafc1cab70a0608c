export { ServicesContext } from './common/services';
export { AppRoot } from './root/AppRoot';
