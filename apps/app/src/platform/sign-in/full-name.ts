export function fullName(...parts: (string | null | undefined)[]): string | undefined {
  return parts.filter(Boolean).join(' ') || undefined;
}
