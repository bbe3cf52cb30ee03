<!doctype html>
<title>Multipush</title>
<!-- Links and QR codes name the server's port, but in development Vite serves the console on its own. -->
<script>
  location.replace(`//${location.hostname}:${Number(location.port) + 2}/${location.hash}`);
</script>
