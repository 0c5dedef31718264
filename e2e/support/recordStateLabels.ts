/** On loopback, "Connecting" is too brief to be found by polling. */
export function recordStateLabels(page) {
  return page.evaluateHandle(() => {
    const labels = new Set();
    new MutationObserver(() => {
      for (const { textContent } of document.querySelectorAll('button div')) {
        if (
          /^(Connecting|Live|Offline|Rejected|Disconnected)$/.test(textContent)
        ) {
          labels.add(textContent);
        }
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return labels;
  });
}
