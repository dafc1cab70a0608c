export function useLaunchActionNavigation(): void {}
