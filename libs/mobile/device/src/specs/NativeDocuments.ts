import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  resizeImage(sourcePath: string, targetPath: string, maxDimension: number): Promise<void>;
  countPdfPages(path: string): Promise<number>;
  renderPdfPage(
    path: string,
    pageIndex: number,
    targetPath: string,
    maxDimension: number,
  ): Promise<void>;
  readPdfPageText(path: string, pageIndex: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HoldallDocuments');
