export function watchNetwork(report: (connected: boolean) => void): void {
  const tell = () => report(navigator.onLine)
  window.addEventListener('online', tell)
  window.addEventListener('offline', tell)
  tell()
}
