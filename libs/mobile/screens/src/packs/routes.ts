import { CompletenessScreen } from './CompletenessScreen';
import { PackChecklistScreen } from './PackChecklistScreen';
import { PacksScreen } from './PacksScreen';

export const PACK_ROUTES = {
  Packs: PacksScreen,
  PackChecklist: PackChecklistScreen,
  Completeness: CompletenessScreen,
};
