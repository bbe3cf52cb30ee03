import { useImperativeHandle, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BodyFrameProps, PageFrameProps } from '../platform.ts';

// Every address is let through to our own check. The library would hand the others to other apps unasked.
const ANY_ORIGIN = ['*'];

/** A web view of a body's full height would load every image at once, and can outgrow what the GPU draws. */
const TALLEST_IN_SCREENS = 3;

export function BodyFrame({ html, label, height, onMessage }: BodyFrameProps) {
  const screen = useWindowDimensions();
  const scrollsItself = height > screen.height * TALLEST_IN_SCREENS;
  return (
    <View style={{ height: scrollsItself ? screen.height * 0.7 : height }}>
      <WebView
        aria-label={label}
        source={{ html }}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        scrollEnabled={scrollsItself}
        nestedScrollEnabled={scrollsItself}
        allowsLinkPreview={false}
        textZoom={100}
        style={{ backgroundColor: 'transparent' }}
      />
    </View>
  );
}

export function PageFrame({ url, ref, onChange, onFail, onOutsideLink }: PageFrameProps) {
  const webView = useRef<WebView<object>>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webView.current?.goBack() }));
  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => {
        const isPage = /^(https?|about):/i.test(request.url);
        if (!isPage && request.isTopFrame !== false) onOutsideLink(request.url);
        return isPage;
      }}
      onNavigationStateChange={(page) =>
        onChange({ url: page.url, title: page.title, isLoading: page.loading, canGoBack: page.canGoBack })
      }
      onError={onFail}
      onOpenWindow={({ nativeEvent }) => onOutsideLink(nativeEvent.targetUrl)}
    />
  );
}
