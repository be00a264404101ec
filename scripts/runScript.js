/** Runs a command-line script and reports its failure as one line. */
async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

module.exports = { runScript };
