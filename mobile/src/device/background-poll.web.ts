export function defineBackgroundPoll(): void {
  // A browser runs nothing for a closed tab.
}

export async function setBackgroundPoll(): Promise<void> {
  // A tab that is merely hidden keeps its socket.
}
