// JPush's closed SDK is linked only into an Android build that has a key for it.
const jpush = { platforms: { ios: null, ...(!process.env.EXPO_PUBLIC_JPUSH_APP_KEY && { android: null }) } };

module.exports = { dependencies: { 'jpush-react-native': jpush, 'jcore-react-native': jpush } };
