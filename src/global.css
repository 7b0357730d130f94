@import "tailwindcss";
@import "uniwind";

/* `static` keeps the tokens that no class name uses, which useColorToken reads at run time. */
@theme static {
  --font-body: "Inter_400Regular";
  --font-body-medium: "Inter_500Medium";
  --font-body-semibold: "Inter_600SemiBold";
  --font-display: "Fraunces_500Medium";
  --font-display-italic: "Fraunces_400Regular_Italic";

  --radius-control: 14px;
  --radius-surface: 18px;
  --radius-panel: 22px;

  --container-content: 640px;

  --shadow-card: 0 2px 6px #0b071a59;

  --color-gold: #e9c77b;
  --color-on-gold: #241a0a;
  --color-hero-center: #3b2a78;
  --color-hero-edge: #191335;
  --color-on-hero: #fbf5e6;
  --color-on-hero-muted: #cfc6ea;
  --color-card-frame: #e9c77b80;
  --color-moon-outline: #a8853c;
  --color-switch-thumb: #ffffff;
  --color-shadow: #0b071a59;

  --color-print-paper: #ffffff;
  --color-print-ink: #221b35;
  --color-print-ink-muted: #675f7a;
  --color-print-accent: #5a3fb0;
  --color-print-rule: #e6dfd2;

  --color-google-red: #ea4335;
  --color-google-blue: #4285f4;
  --color-google-yellow: #fbbc05;
  --color-google-green: #34a853;

  --color-violet-center: #4b3591;
  --color-violet-edge: #241a4d;
  --color-orange-center: #9a3f22;
  --color-orange-edge: #4a1c14;
  --color-blue-center: #1d5c8f;
  --color-blue-edge: #10294a;
  --color-slate-center: #47566f;
  --color-slate-edge: #1f2738;
  --color-green-center: #2c6a4a;
  --color-green-edge: #123226;
  --color-pink-center: #8f2f5c;
  --color-pink-edge: #44152f;
  --color-teal-center: #14696e;
  --color-teal-edge: #0b3238;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #faf6ee;
      --color-surface: #ffffff;
      --color-surface-muted: #efe9f7;
      --color-border: #e6dfd2;
      --color-outline: #8c849c;
      --color-foreground: #221b35;
      --color-foreground-muted: #675f7a;
      --color-accent: #5a3fb0;
      --color-primary: #4b3591;
      --color-on-primary: #ffffff;
      --color-primary-shadow: #2b1d5c;
      --color-danger: #b3263a;
      --color-danger-muted: #fbe9e8;
      --color-selection: #5a3fb040;
      --color-scrim: #19133580;
      --color-apple-button: #000000;
      --color-on-apple-button: #ffffff;
      --color-chart-major: #6a4fc7;
      --color-chart-wands: #c25a30;
      --color-chart-cups: #2a78b8;
      --color-chart-swords: #62738f;
      --color-chart-pentacles: #34855b;
    }

    @variant dark {
      --color-background: #14111f;
      --color-surface: #1f1a30;
      --color-surface-muted: #2a2342;
      --color-border: #332c4b;
      --color-outline: #776e94;
      --color-foreground: #f4efe6;
      --color-foreground-muted: #aba3c0;
      --color-accent: #e9c77b;
      --color-primary: #e9c77b;
      --color-on-primary: #241a0a;
      --color-primary-shadow: #a8853c;
      --color-danger: #f59a9a;
      --color-danger-muted: #38202f;
      --color-selection: #e9c77b4d;
      --color-scrim: #07050db3;
      --color-apple-button: #ffffff;
      --color-on-apple-button: #000000;
      --color-chart-major: #8f78e0;
      --color-chart-wands: #d9744c;
      --color-chart-cups: #4a97d3;
      --color-chart-swords: #8595b2;
      --color-chart-pentacles: #4fa577;
    }
  }
}
