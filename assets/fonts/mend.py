"""Writes the fonts in this folder: Golos Text, with the breve put back on Turkish ğ and Ğ.

As published, both letters are drawn as a plain g. Run from the project's root, with fonttools:
    python3 assets/fonts/mend.py
"""

from copy import copy

from fontTools.ttLib import TTFont

SOURCE = "node_modules/@expo-google-fonts/golos-text/{0}/GolosText_{0}.ttf"
# The letter, the one whose breve it borrows, and the one whose dot shows where accents sit on it.
REPAIRS = [("gbreve", "abreve", "gdotaccent"), ("Gbreve", "Abreve", "Gdotaccent")]


def centre(glyphs, accent):
    outline = glyphs[accent.glyphName]
    return accent.x + (outline.xMin + outline.xMax) // 2


for weight in ["400Regular", "500Medium", "600SemiBold"]:
    font = TTFont(SOURCE.format(weight), recalcTimestamp=False)
    glyphs = font["glyf"]
    for letter, lender, dotted in REPAIRS:
        breve = copy(glyphs[lender].components[1])
        breve.x += centre(glyphs, glyphs[dotted].components[1]) - centre(glyphs, breve)
        glyphs[letter].components.append(breve)
    font.save(f"assets/fonts/GolosText_{weight}.ttf")
