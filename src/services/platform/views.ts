export interface LoginViewProps {
  url: string;
  /** Decides each top-level navigation, including the final redirect. */
  shouldLoadUrl(url: string): boolean;
  /** Reports the URL of each top-level page that finished loading. */
  onPageLoad(url: string): void;
  /** Reports a failed page load. `httpStatus` is `null` for network errors. */
  onLoadError(httpStatus: number | null): void;
}

/** Mounting it opens a dialog on Android and an inline control elsewhere. */
export interface TimePickerProps {
  minuteOfDay: number;
  colorScheme: 'light' | 'dark';
  onChange(minuteOfDay: number): void;
  /** Called when Android's dialog closes, after `onChange` if confirmed. */
  onClose(): void;
}
