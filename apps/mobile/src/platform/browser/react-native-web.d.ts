declare module 'react-native-web' {
  export const InteractionManager: { setDeadline(ms: number): void };
}
