package multipush

import android.app.Notification.BigPictureStyle
import android.app.Notification.Builder
import android.app.NotificationManager
import android.content.Context
import android.graphics.Bitmap
import android.graphics.BitmapFactory
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.notifications.model.NotificationBehaviorRecord
import expo.modules.notifications.service.NotificationsService
import expo.modules.notifications.service.interfaces.PresentationDelegate
import java.net.URL
import kotlin.concurrent.thread

private const val TIMEOUT_MS = 8000
private const val LONGEST_SIDE = 1024
private const val HEADER_BYTES = 1 shl 20

/** expo-notifications hands its events to this receiver in place of its own. */
class NotificationPictures : NotificationsService() {
  override fun getPresentationDelegate(context: Context): PresentationDelegate =
    WithPictures(context.applicationContext, super.getPresentationDelegate(context))
}

/** An alert never waits for its picture: it rings at once, and is quietly redrawn if the picture comes. */
private class WithPictures(
  private val context: Context,
  private val plain: PresentationDelegate
) : PresentationDelegate by plain {
  override fun presentNotification(notification: Notification, behavior: NotificationBehaviorRecord?) {
    plain.presentNotification(notification, behavior)
    val request = notification.notificationRequest
    val data = request.content.body?.takeIf { it.has("picture") } ?: return
    thread { runCatching { download(data.getString("picture"))?.let { redraw(request.identifier, "$data", it) } } }
  }

  /** Does nothing once the notification has been dismissed, or replaced by news of its alert. */
  private fun redraw(tag: String, data: String, picture: Bitmap) {
    // The tray lags behind what was posted.
    Thread.sleep(1000)
    val tray = context.getSystemService(NotificationManager::class.java)
    val shown = tray.activeNotifications.find { it.tag == tag && it.notification.extras.getString("body") == data }
    val builder = Builder.recoverBuilder(context, (shown ?: return).notification)
    builder.setOnlyAlertOnce(true).setLargeIcon(picture).setStyle(BigPictureStyle().bigPicture(picture))
    tray.notify(tag, shown.id, builder.build())
  }
}

/** A camera's picture at full size would take more memory than a process in the background gets. */
private fun download(address: String): Bitmap? {
  val connection = URL(address).openConnection()
  connection.connectTimeout = TIMEOUT_MS
  connection.readTimeout = TIMEOUT_MS
  return connection.getInputStream().buffered().use { bytes ->
    val size = BitmapFactory.Options().apply { inJustDecodeBounds = true }
    bytes.mark(HEADER_BYTES)
    BitmapFactory.decodeStream(bytes, null, size)
    bytes.reset()
    val scale = BitmapFactory.Options().apply { inSampleSize = maxOf(size.outWidth, size.outHeight) / LONGEST_SIDE }
    BitmapFactory.decodeStream(bytes, null, scale)
  }
}
