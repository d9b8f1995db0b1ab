const MINUTES_PER_DROP_IN = 15;

export function estimatedWaitMinutes(position: number, specialistsOnDuty: number): number {
  return Math.ceil((position * MINUTES_PER_DROP_IN) / specialistsOnDuty);
}
