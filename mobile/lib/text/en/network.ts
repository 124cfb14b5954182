export const network = {
  timedOut: 'This is taking too long. Please try again.',
  serverDown: 'The service is not available right now. Please try again shortly.',
  noAddress: 'This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.',
  insecureAddress: 'A release build needs an https server address. Check EXPO_PUBLIC_API_URL.',
  photoTooLarge: 'A photo can be at most {{megabytes, number}} MB. Choose a smaller one.',
  cameraDenied: 'The camera is not allowed, so your photo library opened instead.',
  deviceFull:
    'This device could not keep your last change. Free some space before you close the app.',
  notFoundTitle: 'This page does not exist',
  goHome: 'Go to the start',
} as const;
