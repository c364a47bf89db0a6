export interface HealthWeightSample {
  id: string;
  measuredAt: Date;
  kg: number;
  /** True when this app wrote the sample. */
  isOwnSample: boolean;
}

export interface HealthClient {
  /** Shows the system sheet on first use. Resolves with whether writing weights is allowed. */
  requestPermission(): Promise<boolean>;
  /** Health reports the write permission only; a denied read looks like an empty result. */
  hasPermission(): Promise<boolean>;
  listWeights(measuredSince: Date): Promise<HealthWeightSample[]>;
  saveWeight(sample: { measuredAt: Date; kg: number }): Promise<void>;
}
