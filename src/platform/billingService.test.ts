import { billingService } from "./billingService"

it.each(["getProducts", "purchase", "restore", "getEntitlement"] as const)(
  "rejects %s as unavailable",
  async method => {
    await expect(billingService[method]("yearly")).rejects.toMatchObject({ code: "unavailable" })
  },
)
