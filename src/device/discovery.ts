/** Anyone on the network can advertise these values. Only the pinned certificate proves them. */
export interface DiscoveredService {
  addresses: string[];
  port: number;
}

export interface Discovery {
  /** Browses mDNS for the office called `serviceName`. Resolves with null after `timeoutMs`. */
  findService(serviceName: string, timeoutMs: number): Promise<DiscoveredService | null>;
}
