/** Runs `task` once the next frame has been drawn. */
export function runAfterNextFrame(task: () => void): void {
  requestAnimationFrame(() => setTimeout(task));
}
