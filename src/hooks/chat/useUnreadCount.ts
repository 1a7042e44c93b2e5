export function useUnreadCount(_spaceId: string): number {
  return 0;
}
