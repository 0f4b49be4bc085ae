<?xml version="1.0" encoding="UTF-8"?>
<ECFR>
<AMDDATE>Jan. 2, 2025</AMDDATE>
<DIV1 N="14" TYPE="TITLE">
<HEAD>Title 14—Sample Guide</HEAD>
<DIV3 N="XC" TYPE="CHAPTER">
<HEAD>CHAPTER XC—SAMPLE TEXT, NOT REGULATIONS</HEAD>
<DIV4 N="A" TYPE="SUBCHAP">
<HEAD>SUBCHAPTER A—A GUIDE TO THIS APP</HEAD>
<DIV5 N="9000" TYPE="PART">
<HEAD>PART 9000—READING AND SEARCHING</HEAD>
<AUTH><HED>Authority:</HED><PSPACE>None. This part is invented and binds nobody.</PSPACE></AUTH>
<SOURCE><HED>Source:</HED><PSPACE>Written for this app, Jan. 2, 2025.</PSPACE></SOURCE>
<DIV6 N="A" TYPE="SUBPART">
<HEAD>Subpart A—General</HEAD>
<DIV8 N="9000.1" TYPE="SECTION">
<HEAD>§ 9000.1   About this sample.</HEAD>
<P>(a) This is a short guide to the app, set out like a regulation. It is test content and is not for flight.</P>
<P>(b) The app shows it when it was built without the official texts. Section 9001.1 tells how a content edition arrives.</P>
<P>(c) Reading is covered in subpart B of this part, and searching in §§ 9000.21 and 9000.23.</P>
<CITA>[Sample 1, Jan. 2, 2025]</CITA>
</DIV8>
<DIV8 N="9000.3" TYPE="SECTION">
<HEAD>§ 9000.3   Definitions.</HEAD>
<P>As used in this part:</P>
<P><I>Book</I> means one of the following:</P>
<P>(1) The regulations;</P>
<P>(2) The manual; or</P>
<P>(3) The glossary.</P>
<P><I>Reader</I> means the screen that shows one section.</P>
</DIV8>
<DIV8 N="9000.4-9000.9" TYPE="SECTION">
<HEAD>§§ 9000.4-9000.9   [Reserved]</HEAD>
</DIV8>
</DIV6>
<DIV6 N="B" TYPE="SUBPART">
<HEAD>Subpart B—Reading</HEAD>
<DIV8 N="9000.11" TYPE="SECTION">
<HEAD>§ 9000.11   Finding your place.</HEAD>
<P>(a) <I>Library.</I> The Library lists each book. Tap a part to see its subparts and sections.</P>
<P>(b) <I>Paragraphs.</I> (1) Each level is indented under the one above it.</P>
<P>(2) The header shows the paragraph path of the text at the top of the screen, which is made of—</P>
<P>(i) A letter;</P>
<P>(ii) A number; and</P>
<P>(iii) In a long rule, deeper levels such as—</P>
<P>(A) A capital letter; or</P>
<P>(B) An italic number, as in—</P>
<P>(<I>1</I>) This line; and</P>
<P>(<I>2</I>) This one.</P>
<P>(c) <I>References.</I> A reference opens the paragraph that it names. Try paragraph (b)(2)(iii) of this section, § 9000.21(b) or appendix A to this part, then go back.</P>
<P>(d) A reference to another title, such as 99 CFR 9000.1, stays plain text.</P>
<CITA>[Sample 1, Jan. 2, 2025]</CITA>
</DIV8>
<DIV8 N="9000.13" TYPE="SECTION">
<HEAD>§ 9000.13   Text size and night reading.</HEAD>
<P>(a) Settings offers the choices in this table:</P>
<DIV><DIV class="gpotbl_div"><TABLE class="gpo_table">
<CAPTION><P class="title">Display Settings</P></CAPTION>
<THEAD>
<TR><TH>Setting</TH><TH>Choice</TH><TH>Effect</TH></TR>
</THEAD>
<TBODY>
<TR><TD>Theme</TD><TD>System</TD><TD>Follows the phone.</TD></TR>
<TR><TD/><TD>Light</TD><TD>Dark text on a pale ground.</TD></TR>
<TR><TD/><TD>Dark</TD><TD>Pale text on a dark ground.<sup>1</sup></TD></TR>
<TR><TD/><TD>Night</TD><TD>Dim amber text on black.</TD></TR>
<TR><TD>Text size</TD><TD colspan="2">From 80 to 200 percent.</TD></TR>
</TBODY>
<TFOOT>
<TR><TD colspan="3"><sup>1</sup> Figures are dimmed and keep their colours.</TD></TR>
</TFOOT>
</TABLE></DIV></DIV>
<P>(b) At 150 percent, text is 1<FR>1/2</FR> times its usual size. Subscripts, as in V<E T="52">DEMO</E>, grow with it.</P>
<P>(c) The choices in paragraphs (a) and (b) of this section are kept when the app is closed.</P>
</DIV8>
</DIV6>
<DIV6 N="C" TYPE="SUBPART">
<HEAD>Subpart C—Searching</HEAD>
<DIV8 N="9000.21" TYPE="SECTION">
<HEAD>§ 9000.21   Searching by words.</HEAD>
<P>(a) One search covers all three books and needs no network.</P>
<P>(b) Tap a result to open the section at the matching words.</P>
<P>(c) A filter narrows the results to one book, as defined in § 9000.3.</P>
</DIV8>
<DIV8 N="9000.23" TYPE="SECTION">
<HEAD>§ 9000.23   Searching by citation.</HEAD>
<P>Type a section number, such as 9000.13, and that section comes first. For anything else, see paragraph (a) of § 9000.21.</P>
</DIV8>
</DIV6>
<DIV9 N="Appendix A to Part 9000" TYPE="APPENDIX">
<HEAD>Appendix A to Part 9000—The Five Tabs</HEAD>
<HD1>Finding text</HD1>
<P>Library holds the books. Search finds words in them; see §§ 9000.21 through 9000.23.</P>
<HD1>Making it yours</HD1>
<P>Study tracks your progress toward a certificate. Saved holds bookmarks and highlights. Settings holds the choices of § 9000.13.</P>
</DIV9>
</DIV5>
<DIV5 N="9001" TYPE="PART">
<HEAD>PART 9001—STAYING CURRENT</HEAD>
<DIV8 N="9001.1" TYPE="SECTION">
<HEAD>§ 9001.1   Updates.</HEAD>
<P>(a) The app looks for a new content edition at most once a day, or when you ask it to.</P>
<P>(b) A banner in the Library says when an update is ready. Reading under part 9000 of this chapter goes on meanwhile.</P>
<NOTE><HED>Note:</HED><P>Bookmarks and highlights are kept through every update.</P></NOTE>
</DIV8>
<DIV8 N="9001.3" TYPE="SECTION">
<HEAD>§ 9001.3   Checking before flight.</HEAD>
<P>This app is an unofficial reference. Check the official texts before flight.</P>
</DIV8>
</DIV5>
</DIV4>
</DIV3>
</DIV1>
</ECFR>
