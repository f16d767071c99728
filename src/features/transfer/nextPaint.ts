/** One commit cannot be split, so a button gets to say that it is busy before the commit holds the thread. */
export function nextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
