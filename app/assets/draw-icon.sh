#!/bin/sh
# Draws the app's icons, a fuel pump, with ImageMagick.
set -e
cd "$(dirname "$0")"

PUMP='
  fill white roundrectangle 270,220 590,780 48,48 roundrectangle 230,744 630,804 24,24
  fill black roundrectangle 326,280 534,440 20,20
  path "M 430,510 C 460,556 484,584 484,620 A 54,54 0 0 1 376,620 C 376,584 400,556 430,510 Z"
  fill none stroke white stroke-width 40 stroke-linecap round stroke-linejoin round
  path "M 590,500 L 622,500 Q 662,500 662,540 L 662,650 A 54,54 0 0 0 770,650 L 770,380 L 690,296"
  fill white stroke none roundrectangle 712,368 790,470 22,22'

convert -size 1024x1024 xc:black -draw "$PUMP" +level-colors '#2563EB,white' \
  -alpha off -strip PNG8:icon.png

# Android crops the outer third of an adaptive icon.
convert -size 1024x1024 xc:black -draw "$PUMP" -resize 70% -background black -gravity center \
  -extent 1024x1024 -alpha off -background white -alpha shape -depth 8 -strip icon-foreground.png
