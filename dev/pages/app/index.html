<!doctype html>
<title>Multipush</title>
<!-- Links and QR codes name the server's port, but in development Expo serves the app on its own. -->
<script>
  location.replace(`//${location.hostname}:${Number(location.port) + 1}/${location.hash}`);
</script>
