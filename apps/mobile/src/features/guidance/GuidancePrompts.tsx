export function GuidancePrompts() {
  return null;
}
