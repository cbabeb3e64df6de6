/** The simulated device conditions. They are URL parameters, so tests can set them too. */
export interface PreviewSettings {
  refusesPermissions: boolean;
  isDiskFull: boolean;
  fontScale: number;
  /** Replaces everything with the sample fleet at the next page load, once. */
  loadsSample: boolean;
}

export function readPreviewSettings(): PreviewSettings {
  const parameters = new URLSearchParams(location.search);
  return {
    refusesPermissions: parameters.get('refusesPermissions') === 'true',
    isDiskFull: parameters.get('isDiskFull') === 'true',
    loadsSample: parameters.get('loadsSample') === 'true',
    fontScale: Number(parameters.get('fontScale') ?? 1),
  };
}

export function writePreviewSetting(
  name: keyof PreviewSettings,
  value: boolean | number,
): void {
  const url = new URL(location.href);
  url.searchParams.set(name, String(value));
  history.replaceState(null, '', url);
}
