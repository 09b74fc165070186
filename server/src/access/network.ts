/** Where a request came from. An IPv6 subscriber has a whole /64 to choose addresses from. */
export function networkOf({ ip }: { ip: string }): string {
  return ip.includes('.') ? ip : ip.replace(/::.*/, '').split(':', 4).join(':');
}
