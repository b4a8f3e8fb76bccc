export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (first + (others.pop() ?? '')).toUpperCase();
}
