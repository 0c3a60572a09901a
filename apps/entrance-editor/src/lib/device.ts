interface DeviceTraits {
  userAgent: string;
  maxTouchPoints: number;
  /** The device has a touch screen, and neither a mouse nor a touchpad. */
  isTouchOnly: boolean;
}

export function getDeviceTraits(): DeviceTraits {
  const { userAgent, maxTouchPoints } = navigator;
  const isTouchOnly = matchMedia('(any-pointer: coarse) and (any-hover: none)').matches;
  return { userAgent, maxTouchPoints, isTouchOnly };
}

/** The window's size is no criterion: a narrow or zoomed window is still on a desktop computer. */
export function isDesktopComputer({
  userAgent,
  maxTouchPoints,
  isTouchOnly,
}: DeviceTraits): boolean {
  // An iPad identifies itself as a Mac.
  const isIpad = userAgent.includes('Macintosh') && maxTouchPoints > 1;
  return !isTouchOnly && !isIpad && !/Android|iPhone|iPad|Mobi/.test(userAgent);
}
