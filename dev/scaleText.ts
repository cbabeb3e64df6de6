const SCALED_PROPERTIES = ['font-size', 'line-height'];

/**
 * Scales all text as the phone's text size setting does, because
 * react-native-web fixes fontScale at 1. Icons use inline sizes and stay as they are.
 */
export function scaleText(fontScale: number): void {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const rule of rules.filter(
    candidate => candidate instanceof CSSStyleRule,
  )) {
    for (const property of SCALED_PROPERTIES) {
      const value = rule.style.getPropertyValue(property);
      if (value.endsWith('px') && !rule.selectorText.startsWith('#controls')) {
        rule.style.setProperty(property, `${parseFloat(value) * fontScale}px`);
      }
    }
  }
}
