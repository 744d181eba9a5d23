/** Holds no identifier of the device or its user. */
export interface DeviceInfo {
  /** Such as "1.0 (12)". */
  appVersion: string;
  model: string;
  /** Such as "Android 12". */
  system: string;
}
