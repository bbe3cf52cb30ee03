import { useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BodyFrameProps, PageFrameProps } from '../platform.ts';

const CONFINED = {
  // Every address is let through to our own check. The library would hand the others to other apps unasked.
  originWhitelist: ['*'],
  // Android ignores this one: see plugins/with-no-capture-in-pages.js.
  mediaCapturePermissionGrantType: 'deny' as const,
  geolocationEnabled: false,
};

/** A system that is short of memory kills a web view's process, and the view then stays blank. */
const whenKilled = (restart: () => void) => ({ onContentProcessDidTerminate: restart, onRenderProcessGone: restart });

/** A web view of a body's full height would load every image at once, and can outgrow what the GPU draws. */
const TALLEST_IN_SCREENS = 3;

export function BodyFrame({ html, label, height, onMessage }: BodyFrameProps) {
  const screen = useWindowDimensions();
  const [restarts, setRestarts] = useState(0);
  const scrollsItself = height > screen.height * TALLEST_IN_SCREENS;
  return (
    <View style={{ height: scrollsItself ? screen.height * 0.7 : height }}>
      <WebView
        key={restarts}
        {...CONFINED}
        {...whenKilled(() => setRestarts(restarts + 1))}
        aria-label={label}
        source={{ html }}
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

export function PageFrame({ url, ref, onChange, onFail, onKilled, onOutsideLink }: PageFrameProps) {
  const webView = useRef<WebView<object>>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webView.current?.goBack() }));
  return (
    <WebView
      {...CONFINED}
      {...whenKilled(onKilled)}
      ref={webView}
      source={{ uri: url }}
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
