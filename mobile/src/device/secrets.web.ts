export function readSecret(name: string): Promise<string | null> {
  // Where site data is blocked, merely naming `localStorage` throws.
  return new Promise((resolve) => resolve(localStorage.getItem(name)));
}

export function writeSecret(name: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(name);
  else localStorage.setItem(name, value);
  return Promise.resolve();
}

/** Other tabs share the secrets. A page that comes back from the history has missed their changes. */
export function onSecretsChangedElsewhere(listener: () => void): () => void {
  const events = ['storage', 'pageshow'];
  for (const event of events) addEventListener(event, listener);
  return () => {
    for (const event of events) removeEventListener(event, listener);
  };
}
