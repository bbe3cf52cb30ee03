// Plain old JavaScript, because the Node that needs this message cannot run the rest.
if (parseInt(process.versions.node, 10) < 24) {
  console.error(
    'Multipush needs Node 24 or newer and this is ' + process.version + ': install it from https://nodejs.org.',
  );
  process.exit(1);
}
