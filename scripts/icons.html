<!doctype html>
<!-- render-icons.ts saves each <svg id> as assets/icons/<id>.png. -->
<meta charset="utf-8" />
<title>Pinfolk icons</title>
<style>
  body {
    margin: 0;
  }
  svg {
    display: block;
  }
</style>

<!-- The artwork is centred on the origin of a 1024-unit square. -->
<svg width="0" height="0">
  <defs>
    <linearGradient id="yellow" x2="0.25" y2="1">
      <stop stop-color="#FFF1B4" />
      <stop offset="1" stop-color="#F9D964" />
    </linearGradient>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#C1E2F8" />
      <stop offset="1" stop-color="#8FC8F0" />
    </linearGradient>
    <linearGradient
      id="indigo"
      gradientUnits="userSpaceOnUse"
      x2="0"
      y1="-134"
      y2="250"
    >
      <stop stop-color="#4A57A8" />
      <stop offset="1" stop-color="#343F8A" />
    </linearGradient>
    <linearGradient id="fold" x2="0.7" y2="0.7">
      <stop stop-color="#FFFBE4" />
      <stop offset="0.55" stop-color="#FDEDA8" />
      <stop offset="1" stop-color="#E2B83E" />
    </linearGradient>
    <linearGradient id="pin-stem">
      <stop stop-color="#D9402A" />
      <stop offset="0.28" stop-color="#FF7A5E" />
      <stop offset="1" stop-color="#A5220F" />
    </linearGradient>
    <radialGradient id="pin-disc" cx="0.3" cy="0.25" r="0.85">
      <stop stop-color="#FF8C70" />
      <stop offset="0.5" stop-color="#EA4A2E" />
      <stop offset="1" stop-color="#C42F19" />
    </radialGradient>
    <linearGradient id="steel">
      <stop stop-color="#F4F4F2" />
      <stop offset="1" stop-color="#6B6862" />
    </linearGradient>
    <radialGradient id="vignette" cx="0.35" cy="0.2" r="1">
      <stop stop-color="#6B3408" stop-opacity="0" />
      <stop offset="1" stop-color="#5A2604" stop-opacity="0.48" />
    </radialGradient>
    <filter id="paper-shadow" x="-0.2" y="-0.2" width="1.4" height="1.5">
      <feDropShadow dy="3" stdDeviation="3" flood-opacity="0.25" />
      <feDropShadow
        dx="4"
        dy="18"
        stdDeviation="15"
        flood-color="#2E1400"
        flood-opacity="0.38"
      />
    </filter>
    <filter id="blur" x="-0.5" y="-0.5" width="2" height="2">
      <feGaussianBlur stdDeviation="9" />
    </filter>

    <g id="cork">
      <image
        href="../assets/textures/cork-tile.jpg"
        x="-850"
        y="-850"
        width="1700"
        height="1700"
      />
      <rect
        x="-512"
        y="-512"
        width="1024"
        height="1024"
        fill="url(#vignette)"
      />
    </g>

    <path
      id="card-outline"
      d="M-284-280H284q16 0 16 16V170Q256 262 166 304H-284q-16 0-16-16V-264q0-16 16-16Z"
    />
    <path
      id="fold-outline"
      d="M300 170Q256 262 166 304q30-44 24-110 62 6 110-24Z"
    />
    <g id="person">
      <circle cy="-22" r="112" />
      <path
        d="M-136 250Q-164 250-157 223C-138 148-76 110 0 110S138 148 157 223Q164 250 136 250Z"
      />
    </g>
    <g id="face" fill="none" stroke-linecap="round">
      <path stroke-width="26" d="M-39-52v13M39-52v13" />
      <path stroke-width="20" d="M-44 10Q0 56 44 10" />
    </g>
    <!-- The origin of the pin is the tip of its needle. -->
    <path
      id="pin-outline"
      d="M-76-84C-76-108-56-124-34-130L-29-168C-48-174-60-185-60-200V-212C-60-234-33-250 0-250S60-234 60-212V-200C60-185 48-174 29-168L34-130C56-124 76-108 76-84V-76C76-52 46-35 9-33L5 0H-5L-9-33C-46-35-76-52-76-76Z"
    />
    <g id="pin">
      <path d="M-9-50H9L6 0Q0 5-6 0Z" fill="url(#steel)" />
      <ellipse cy="-76" rx="76" ry="45" fill="#A92511" />
      <ellipse cy="-88" rx="75" ry="45" fill="url(#pin-disc)" />
      <path d="M-28-190H28L37-100C30-74-30-74-37-100Z" fill="url(#pin-stem)" />
      <ellipse cy="-199" rx="60" ry="38" fill="#A92511" />
      <ellipse cy="-212" rx="60" ry="38" fill="url(#pin-disc)" />
      <path
        d="M-41-216Q-34-233-10-236M-60-92Q-59-102-50-109"
        fill="none"
        stroke="#FFF"
        stroke-opacity="0.75"
        stroke-width="9"
        stroke-linecap="round"
      />
    </g>

    <g id="artwork" transform="translate(0 38)">
      <g filter="url(#paper-shadow)">
        <rect
          x="-296"
          y="-282"
          width="592"
          height="576"
          rx="16"
          fill="url(#sky)"
          transform="rotate(8)"
        />
      </g>
      <g transform="rotate(-6)">
        <use
          href="#card-outline"
          fill="url(#yellow)"
          filter="url(#paper-shadow)"
        />
        <use
          href="#fold-outline"
          x="-9"
          y="-5"
          fill="#7A4E00"
          opacity="0.45"
          filter="url(#blur)"
        />
        <use href="#fold-outline" fill="url(#fold)" />
        <use href="#person" fill="url(#indigo)" />
        <use href="#face" stroke="#FDEBA0" />
        <g transform="translate(0 -196)">
          <use
            href="#pin-outline"
            transform="rotate(66) scale(0.56 0.66)"
            fill="#9A5A00"
            opacity="0.4"
            filter="url(#blur)"
          />
          <ellipse rx="11" ry="7" fill="#7A5A10" opacity="0.6" />
          <use href="#pin" transform="rotate(24) scale(0.98)" />
        </g>
      </g>
    </g>

    <mask
      id="silhouette"
      maskUnits="userSpaceOnUse"
      x="-512"
      y="-512"
      width="1024"
      height="1024"
    >
      <g transform="translate(0 38) rotate(-6)">
        <use href="#card-outline" fill="#FFF" />
        <use href="#person" fill="#000" />
        <use href="#face" stroke="#FFF" />
        <use
          href="#pin-outline"
          transform="translate(0 -196) rotate(24) scale(0.98)"
          fill="#FFF"
          stroke="#000"
          stroke-width="34"
          stroke-linejoin="round"
          paint-order="stroke"
        />
      </g>
    </mask>
  </defs>
</svg>

<svg id="ios-light" width="1024" height="1024" viewBox="-512 -512 1024 1024">
  <use href="#cork" />
  <use href="#artwork" transform="scale(1.08) translate(0 -6)" />
</svg>

<!-- iOS draws its own dark gradient behind the transparent pixels. -->
<svg id="ios-dark" width="1024" height="1024" viewBox="-512 -512 1024 1024">
  <use href="#artwork" transform="scale(1.08) translate(0 -6)" />
</svg>

<!-- iOS maps the luminance of this opaque greyscale image to the user's tint. -->
<svg
  id="ios-tinted"
  width="1024"
  height="1024"
  viewBox="-512 -512 1024 1024"
  style="background: #000; filter: grayscale(1)"
>
  <use href="#artwork" transform="scale(1.08) translate(0 -6)" />
</svg>

<!--
  Adaptive layers are 108 dp, or 432 px at xxxhdpi. A launcher mask keeps at
  least the central circle of 66 dp, which is a radius of 312 units.
-->
<svg
  id="android-background"
  width="432"
  height="432"
  viewBox="-512 -512 1024 1024"
>
  <use href="#cork" />
</svg>

<svg
  id="android-foreground"
  width="432"
  height="432"
  viewBox="-512 -512 1024 1024"
>
  <use href="#artwork" transform="scale(0.66) translate(0 -24)" />
</svg>

<svg
  id="android-monochrome"
  width="432"
  height="432"
  viewBox="-512 -512 1024 1024"
>
  <rect
    x="-512"
    y="-512"
    width="1024"
    height="1024"
    mask="url(#silhouette)"
    transform="scale(0.66) translate(0 -24)"
  />
</svg>

<!-- Android 12 and later crop the splash image to a circle of 192 dp. -->
<svg id="splash" width="768" height="768" viewBox="-512 -512 1024 1024">
  <use href="#artwork" transform="translate(0 -24)" />
</svg>
