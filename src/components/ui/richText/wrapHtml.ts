/**
 * The native views parse a value as their own format only inside an `<html>` element. Without it,
 * Android measures the editor as if the tags were visible text.
 */
export function wrapHtml(html: string): string {
  return html === "" ? "" : `<html>${html}</html>`
}
