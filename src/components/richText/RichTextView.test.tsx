import { render, screen } from "@testing-library/react-native"

import { RichTextView } from "./RichTextView"

it("passes the native view an <html> element without links or images", async () => {
  await render(
    <RichTextView html='<p><a href="https://example.com">See</a><img src="a.png"> <b>this</b></p>' />,
  )

  expect(screen.root).toHaveProp("text", "<html><p>See <b>this</b></p></html>")
})
