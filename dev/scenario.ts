/** The states that the preview was asked for, as in `?camera=denied`. See docs/preview.md. */
export const SCENARIO: Partial<
  Record<'camera' | 'disk' | 'notes' | 'purchase' | 'screenReader' | 'voice', string>
> = Object.fromEntries(new URLSearchParams(window.location.search));
