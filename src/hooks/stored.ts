/** Query options that keep the data on the device until its member signs out. */
export const STORED = { meta: { stored: true }, gcTime: Infinity } as const;

export interface Keeping {
  stored?: boolean;
}
