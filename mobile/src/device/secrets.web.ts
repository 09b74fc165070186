export function readSecret(name: string): Promise<string | null> {
  return Promise.resolve(localStorage.getItem(name));
}

export function writeSecret(name: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(name);
  else localStorage.setItem(name, value);
  return Promise.resolve();
}
