/** Multiplies font sizes and line heights by `fontScale`, as a phone's text size setting does. Icons do not scale. */
export function scaleText(page, fontScale) {
  return page.evaluate(async (requestedScale) => {
    // react-native-web drops maxFontSizeMultiplier, so it is read from the props of the enclosing React elements.
    function getMaxFontScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const texts = [...document.querySelectorAll('body *')].filter((element) =>
      getComputedStyle(element).fontFamily.includes('Pretendard'),
    );
    for (const text of texts) {
      text.dataset.baseFontSize ??= getComputedStyle(text).fontSize;
      text.dataset.baseLineHeight ??= getComputedStyle(text).lineHeight;
    }
    for (const text of texts) {
      const scale = Math.min(requestedScale, getMaxFontScale(text));
      text.style.fontSize = `calc(${text.dataset.baseFontSize} * ${scale})`;
      text.style.lineHeight = `calc(${text.dataset.baseLineHeight} * ${scale})`;
    }
    // A list repositions its rows in the frame after they resize.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/** Returns a description of each text that is truncated, split inside a word, or outside its container or the screen. */
export function findTextFaults(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    // Hangul may wrap between any two syllables, and a nickname or an address can be wider than any line.
    const LATIN_WORD = /(?<![\w@.])[A-Za-z]{2,12}(?![\w@])/g;

    function getLineBoxes(node, start, end) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    function overflowsAncestor(element) {
      const box = element.getBoundingClientRect();
      let checksHeight = true;
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(ancestor);
        if (display === 'contents') continue;
        if (overflowX === 'auto') return false;
        if (overflowY === 'auto') checksHeight = false;
        const bounds = ancestor.getBoundingClientRect();
        // Other ancestors are skipped, because a negative margin may extend past them by design.
        if (overflowX !== 'hidden' && !ancestor.role) continue;
        if (Math.max(bounds.left - box.left, box.right - bounds.right) > TOLERANCE_PX) return true;
        if (checksHeight && Math.max(bounds.top - box.top, box.bottom - bounds.bottom) > TOLERANCE_PX) return true;
      }
      return false;
    }

    function findFault(node) {
      const element = node.parentElement;
      const isSplit = ({ 0: word, index }) => getLineBoxes(node, index, index + word.length).length > 1;
      // numberOfLines shortens a place's name or a review on purpose. A heading must be complete.
      const isClamped = getComputedStyle(element).webkitLineClamp !== 'none' && element.role !== 'heading';
      if (element.scrollWidth > element.clientWidth + TOLERANCE_PX) return 'is wider than its box';
      if (!isClamped && element.scrollHeight > element.clientHeight + TOLERANCE_PX) return 'is taller than its box';
      if (!isClamped && [...node.data.matchAll(LATIN_WORD)].some(isSplit)) return 'is split inside a word';
      return overflowsAncestor(element) ? 'overflows its container' : null;
    }

    return [...document.querySelectorAll('body *')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
      .map((node) => ({ text: node.data, fault: findFault(node) }))
      .filter(({ fault }) => fault)
      .map(({ text, fault }) => `"${text}" ${fault}`);
  });
}

/** Returns a description of each control that is narrower or shorter than `minSize` pixels. */
export function findSmallTargets(page, minSize) {
  // A switch is omitted, because its whole row is the target.
  const selector = 'button, input:not([role=switch]), textarea, [role=link], [role=tab], [role=radio], [role=checkbox]';
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls, size) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < size)
          .map(
            (control) =>
              `"${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      minSize,
    );
}
