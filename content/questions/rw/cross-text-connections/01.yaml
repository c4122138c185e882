subskill: Cross-Text Connections
questions:
  - id: ctc-001
    difficulty: easy
    topic: Panama Canal workers
    passage: |-
      **Text 1**
      Tens of thousands of people from Barbados and other Caribbean islands helped build the Panama Canal between 1904 and 1914. To learn how they viewed the experience, historian Odile Desrosiers read sixty speeches that workers gave at ceremonies honoring their long service. The speeches express far more pride than complaint, and Desrosiers concludes that Caribbean workers were generally satisfied with their jobs on the canal.
      **Text 2**
      Canal labor was exhausting and dangerous, and many Caribbean workers quit after a short time to return home or seek other employment. None of those people would have been invited to speak at a ceremony for long-serving employees. Any account of workers’ attitudes must include the voices of those who left as well as those who chose to stay.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to Desrosiers’s conclusion in Text 1?
    choices:
      - text: 'By arguing that the speeches may contain more complaints than Desrosiers noticed'
        mistake: |-
          Text 2 does mention hardships, but it never challenges Desrosiers’s reading of the speeches. Its concern is who had the chance to give one.
      - text: 'By suggesting that workers who left the canal early felt more pride than those who stayed'
        mistake: |-
          Text 2 links leaving with exhausting, dangerous labor. That hints that the people who quit were less content than the speakers, not prouder.
      - text: 'By noting that the speeches come from a group that may not represent the workforce'
        correct: true
      - text: 'By agreeing that the length of most workers’ service shows that they liked their jobs'
        mistake: |-
          The speakers served for a long time, but Text 2 stresses that many other workers soon quit. Its author is raising an objection, not agreeing.
    rationale: |-
      Desrosiers draws a conclusion about Caribbean workers in general from speeches by long-serving employees. Text 2 points out that many workers quit early and so never gave such a speech. The people most likely to be unhappy are missing from her evidence.
      When a study makes a claim about a whole group, check who was left out of the sample.

  - id: ctc-002
    difficulty: medium
    topic: Cepheid distances
    passage: |-
      **Text 1**
      Cepheid stars brighten and dim in regular cycles, and the longer a Cepheid’s cycle, the more light the star emits. By comparing that output with how bright the star looks from Earth, astronomers can calculate its distance. Intervening dust can make a Cepheid look misleadingly faint, but infrared observations largely overcome this problem. Cepheids thus remain our most trustworthy means of gauging distances to other galaxies.
      **Text 2**
      In images of a remote galaxy, a Cepheid seldom appears alone. Its light blends with that of neighboring stars too closely packed for a telescope to separate, and unless the extra light is accurately subtracted, the Cepheid will seem nearer than it is. Infrared images, which are typically less sharp, can worsen the blending. Distances derived from Cepheids should therefore be treated cautiously until other methods confirm them.
    stem: |-
      Based on the texts, both authors would most likely agree with which statement?
    choices:
      - text: 'How bright a Cepheid looks can depend on more than its distance and the amount of light it emits.'
        correct: true
      - text: 'Observing a Cepheid in infrared light tends to remove the main sources of error in estimates of its distance.'
        mistake: |-
          Text 1 credits infrared observations with solving the dust problem, but Text 2 warns that they can make a different problem, blending, worse.
      - text: 'Uncorrected measurements of a Cepheid usually make the star seem closer to Earth than it really is.'
        mistake: |-
          This fits the blending in Text 2 alone. The dust in Text 1 makes a star look fainter, which would make it seem farther away.
      - text: 'The length of a Cepheid’s cycle is a less dependable guide to its light output in remote galaxies.'
        mistake: |-
          Text 2 worries about remote galaxies, but the worry concerns stray light in images. Neither author questions the link between cycle length and output.
    rationale: |-
      The authors disagree about how far to trust Cepheid distances, so look beneath their conclusions. Text 1 admits that dust can make a Cepheid look too faint. Text 2 says that neighboring stars can add to its light. Both accept that something besides output and distance affects how bright the star looks.
      A shared point may be a general idea that each text illustrates differently.

  - id: ctc-003
    difficulty: hard
    topic: Baroque ornamentation
    passage: |-
      **Text 1**
      Italian Baroque composers often published slow movements as spare melodic outlines, leaving embellishment to the performer. Examining violinists’ handwritten copies of one set of sonatas, musicologist Renate Seidel found that those made around 1750 contain roughly three times as many added ornaments as those made around 1710. The copies, she contends, document a shift in taste: over four decades, restrained playing gave way to extravagance.
      **Text 2**
      A professional violinist of the early 1700s was trained to invent ornaments on the spot and needed, at most, a few jotted reminders. By midcentury, the same repertoire had passed largely to amateurs, who aspired to sound like the virtuosos of the previous generation but lacked their schooling in improvisation. Such players had their teachers supply every flourish in advance. The crowded pages they left behind are just what we should expect.
    stem: |-
      Based on the texts, the author of Text 2 would most likely characterize Seidel’s argument in Text 1 as
    choices:
      - text: 'doubtful, because it presumes that the earlier and later copies capture similar proportions of what their users played.'
        correct: true
      - text: 'incomplete, because it detects a growing taste for elaborate playing without recognizing that amateurs were responsible for it.'
        mistake: |-
          Amateurs matter in Text 2, but they were imitating the previous generation’s sound. That suggests continuity in taste, so the author wouldn’t concede that a shift occurred.
      - text: 'misleading, because it treats the later copies as records of performances that their users lacked the training to give.'
        mistake: |-
          The amateurs lacked training in inventing ornaments, not necessarily in playing them. For Text 2, it is the earlier copies that poorly record what was performed.
      - text: 'overstated, because it counts ornaments that teachers supplied together with those that the composer intended.'
        mistake: |-
          Teachers did supply ornaments, but Seidel counts additions to the composer’s outline and makes no claim about his intentions. Text 2 accepts her count.
    rationale: |-
      Seidel moves from more ornaments written to more ornaments played. Text 2 breaks that link: early professionals improvised much and wrote little, while later amateurs, copying the same sound, needed everything on the page. The copies could differ even if the playing never changed, so her comparison works only if both sets are equally complete.
      Ask whether a trend reflects a change in behavior or in record keeping.

  - id: ctc-004
    difficulty: easy
    topic: Zipf’s law
    passage: |-
      **Text 1**
      In a large collection of writing, the most common word typically appears about twice as often as the second most common word and three times as often as the third. This pattern, called Zipf’s law, has puzzled scholars for decades. One possible explanation is that it arises from a compromise: speakers save effort by reusing a few words, while listeners need many different words to avoid confusion.
      **Text 2**
      Language teachers can make good use of Zipf’s law. Because a small number of words account for a large share of everything said and written, a beginner who learns just a few hundred of them will recognize much of any page. Courses should therefore introduce the most frequent words first and save rare ones, however interesting, for later lessons.
    stem: |-
      Which choice best describes a difference in how the two texts approach Zipf’s law?
    choices:
      - text: 'Text 1 presents evidence in favor of the law, whereas Text 2 points out exceptions to it.'
        mistake: |-
          The rare words in Text 2 aren’t exceptions; the law predicts that many words will be rare. That author relies on the pattern throughout.
      - text: 'Text 1 explains how the law helps beginners, whereas Text 2 explains how it helps experts.'
        mistake: |-
          Beginners appear in Text 2, not Text 1. The first text mentions speakers and listeners in general and says nothing about learning a language.
      - text: 'Text 1 considers why the law holds, whereas Text 2 considers how it can be applied.'
        correct: true
      - text: 'Text 1 treats the law as true of writing, whereas Text 2 limits it to speech.'
        mistake: |-
          Text 1 does begin with writing, but Text 2 refers to “everything said and written,” so it doesn’t restrict the pattern to speech.
    rationale: |-
      Both authors accept that a few words are used far more than the rest. Text 1 goes on to offer “one possible explanation” for the pattern. Text 2 instead tells teachers how to “make good use” of it. One is about a cause and the other about an application.
      Sum up each text’s job in a few words before you compare them.

  - id: ctc-005
    difficulty: hard
    topic: adaptive optics
    passage: |-
      **Text 1**
      Telescopes with adaptive optics undo atmospheric blurring by monitoring a guide star and flexing a mirror until the star’s image is again a point. The technique is often hailed as a triumph of our understanding of turbulence, but that misplaces the credit. The system is indifferent to what has disturbed the light. It succeeds because we know beforehand how the guide star ought to look and can ascribe any departure to the intervening medium.
      **Text 2**
      Talin Hakobyan’s team fitted a microscope with a flexible mirror and used tiny fluorescent beads as guides. With single spherical beads, the instrument produced sharp images through living tissue whose optical properties had never been measured. <u>In a second trial, conducted in a thoroughly characterized synthetic gel, the beads fused into irregular clumps, and the images remained blurry</u> even though the clumps shone brightly.
    stem: |-
      Based on the texts, the author of Text 1 would most likely regard the outcome described in the underlined portion of Text 2 as
    choices:
      - text: 'predictable, since the instrument had no way to tell a guide’s own form from distortion introduced along the light’s path.'
        correct: true
      - text: 'puzzling, since an instrument that is indifferent to the source of a distortion should work as well in gel as in tissue.'
        mistake: |-
          This borrows a real claim from Text 1 but forgets its condition. The medium is irrelevant only if the guide’s true appearance is known, and the clumps’ wasn’t.
      - text: 'understandable, since the clumps disturbed the light in a way that the team’s measurements of the gel had not anticipated.'
        mistake: |-
          This blames an incomplete understanding of what disturbed the light. Text 1 denies that such understanding is needed, and the success in unmeasured tissue bears that out.
      - text: 'instructive, since it shows that prior knowledge of a guide’s appearance is not enough to ensure a successful correction.'
        mistake: |-
          The team knew how single beads should look, but the guides in this trial were irregular clumps. Prior knowledge was missing, so its sufficiency wasn’t tested.
    rationale: |-
      Text 1 says correction depends on knowing how the guide should look, not on understanding the medium. In the second trial the team understood the gel, but the guides had fused into unpredictable shapes. An odd-looking image might now be due to the clump or to the gel, so the author would expect failure.
      To carry a claim into a new setting, find its required condition and check whether that condition is met.

  - id: ctc-006
    difficulty: medium
    topic: Colored Conventions movement
    passage: |-
      **Text 1**
      Beginning in 1830, Black Americans held state and national meetings, known as Colored Conventions, to organize for civil rights. Women were indispensable to these gatherings: they raised funds, housed delegates, and circulated reports. Historian Marcus Tolliver argues, however, that before the Civil War women’s influence was exercised entirely outside the formal proceedings, since the men who ran the conventions reserved membership and debate for themselves.
      **Text 2**
      Mary Ann Shadd, publisher of the *Provincial Freeman*, traveled from Canada to Philadelphia for the national Colored Convention of 1855. Some of the men present objected to admitting a woman, but after a spirited discussion a majority voted to accept her as a member. She went on to address the assembly in favor of emigration to Canada, impressing even listeners who opposed the idea.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to Tolliver’s argument in Text 1?
    choices:
      - text: 'By contending that the men who ran the conventions had little objection to women’s taking part in debates'
        mistake: |-
          A majority did vote for Shadd, but Text 2 reports objections and a spirited discussion. One contested vote doesn’t show that resistance was generally slight.
      - text: 'By observing that the barrier Tolliver describes was overcome on at least one occasion in the period'
        correct: true
      - text: 'By agreeing that women such as Shadd had to rely on newspapers to make their views known to delegates'
        mistake: |-
          Shadd published a newspaper, which sounds like influence from outside. Yet Text 2 shows her speaking to the delegates directly as an accepted member.
      - text: 'By suggesting that women’s speeches did more than their fundraising to shape the conventions’ policies'
        mistake: |-
          Text 2 describes a single impressive speech. It neither says that the speech changed policy nor weighs speaking against other kinds of work.
    rationale: |-
      Tolliver says that before the Civil War women’s influence lay “entirely” outside the formal proceedings. Text 2 describes a woman who was admitted as a member and addressed a convention in 1855, before the war. Her case shows that the exclusion wasn’t complete.
      One counterexample defeats a sweeping claim, but it doesn’t prove the opposite sweeping claim.

  - id: ctc-007
    difficulty: hard
    topic: painting underdrawings
    passage: |-
      **Text 1**
      When a Renaissance composition survives in several versions, infrared imaging of the drawings beneath the paint can establish which came first. Invention is a groping process: an artist tries a gesture, reconsiders, and tries another. A copyist, with the solution already in view, has nothing to reconsider. The version whose painted surface departs most from its underdrawing may therefore be presumed the original.
      **Text 2**
      Netherlandish masters commonly did their experimenting on paper, so a design might reach its first panel fully resolved. The sheets then stayed in the workshop, where assistants traced them faithfully onto new panels for years afterward. But each new panel had a buyer, who might, on seeing the work in progress, want a different saint or a more fashionable sleeve. Such requests were readily accommodated in paint, and infrared images preserve the record of them.
    stem: |-
      Based on the texts, the author of Text 2 would most likely dispute which assumption made by the author of Text 1?
    choices:
      - text: 'An artist devising a new composition would typically have entertained alternatives before settling on its final form.'
        mistake: |-
          Text 2 agrees that masters experimented. It differs only about where they did so, on paper instead of on the panel, and this statement leaves that open.
      - text: 'The main reason to deviate from an underdrawing would have disappeared once a composition had been worked out.'
        correct: true
      - text: 'The underdrawing of a later version would usually have conformed closely to a design that was already in existence.'
        mistake: |-
          Later versions do change in Text 2, but the changes come in the paint. Their underdrawings were traced “faithfully,” just as this statement says.
      - text: 'Discrepancies between an underdrawing and the paint above it generally reflect deliberate decisions.'
        mistake: |-
          Text 2 gives the discrepancies a different cause, but altering a saint to please a buyer is still deliberate. Neither author treats the changes as accidents.
    rationale: |-
      Text 1 treats changes on a panel as a sign of invention, since a copyist “has nothing to reconsider.” That assumes changes stop once the design is solved. Text 2 describes buyers prompting changes to copies years later, while the original might show none at all.
      When several choices state things the first author believes, test each against the second text. Only one will be contradicted.

  - id: ctc-008
    difficulty: easy
    topic: banded iron formations
    passage: |-
      **Text 1**
      Banded iron formations are striped rocks that built up on ancient seafloors, mostly more than 1.8 billion years ago. Their iron was once dissolved in seawater. According to a classic explanation, microbes called cyanobacteria released oxygen, which reacted with the iron and caused it to sink as solid particles. On this view, the rocks are a product of oxygen made by early life.
      **Text 2**
      Oxygen from cyanobacteria accounts well for the younger banded iron formations. The very oldest ones, though, may have formed before those microbes were widespread. Certain other bacteria can use sunlight to turn dissolved iron into solid particles without producing any oxygen. Such bacteria may well have been responsible for the earliest deposits, with cyanobacteria taking over the leading role later on.
    stem: |-
      Based on the texts, what would the author of Text 2 most likely say about the “classic explanation” presented in Text 1?
    choices:
      - text: 'It is convincing for some of the formations but may not apply to the most ancient ones.'
        correct: true
      - text: 'It fits the earliest formations better than it fits those that appeared later.'
        mistake: |-
          This reverses the timeline. Text 2 accepts the oxygen explanation for the younger rocks and proposes a different process for the oldest.
      - text: 'It gives living things too large a role in a process that probably occurred without them.'
        mistake: |-
          The alternative in Text 2 works without oxygen, not without life. It still depends on bacteria, just bacteria of a different kind.
      - text: 'It identifies the right microbes but is likely wrong about where the iron came from.'
        mistake: |-
          Both texts describe dissolved iron turning into particles. What Text 2 questions is which microbes caused that change, not the source of the iron.
    rationale: |-
      Text 2 opens by agreeing: oxygen from cyanobacteria “accounts well” for the younger formations. The word “though” then introduces a limit, since the oldest rocks may be the work of other bacteria. The author accepts the classic explanation for only part of the record.
      When a text says “yes, but,” the answer needs to get both halves right.

  - id: ctc-009
    difficulty: medium
    topic: handwritten notes
    passage: |-
      **Text 1**
      In an experiment by psychologist Selin Kaya, students who took lecture notes by hand scored higher on a later test than students who typed. The typists tended to record the lecturer’s exact words, whereas the others, unable to keep up, had to summarize. Kaya considers that difference incidental. She attributes the higher scores to the physical act of forming letters, which she believes strengthens memory.
      **Text 2**
      Daniel Abara and colleagues assigned students to take notes with either a pen or a keyboard. Half of each group had to restate a slowly delivered lecture’s ideas in their own words, and the other half had to copy its key sentences exactly. On a test one week later, students who had restated the ideas did substantially better than those who had copied. Within each of those conditions, pen users and keyboard users performed about equally well.
    stem: |-
      Based on the texts, how would Abara and colleagues (Text 2) most likely respond to Kaya’s interpretation of her results (Text 1)?
    choices:
      - text: 'They would argue that forming letters may aid memory mainly when students use their own words.'
        mistake: |-
          This sounds like a fair compromise, but pens gave no advantage even among students who restated the ideas. The tool made no difference in either condition.
      - text: 'They would suggest that a factor she dismisses may account for the advantage she observed.'
        correct: true
      - text: 'They would doubt that the two groups in her experiment really differed in their test scores.'
        mistake: |-
          Their findings actually predict Kaya’s gap in scores, because her handwriting group summarized more. They would challenge her explanation and leave her data alone.
      - text: 'They would note that the typists benefited from having a more exact record of the lecture.'
        mistake: |-
          Typists did capture more exact wording in Text 1, but in both studies exact copying went with lower scores, so it was no benefit.
    rationale: |-
      Kaya’s groups differed in two ways: the tool they used and whether they summarized. She credits the tool and calls summarizing “incidental.” Abara’s team separated the two factors and found that restating ideas mattered while the tool didn’t. That points to the very difference Kaya set aside.
      If two things vary together in one study, see what happens when another study pulls them apart.

  - id: ctc-010
    difficulty: hard
    topic: Polish liberum veto
    passage: |-
      **Text 1**
      Under the *liberum veto*, one deputy could dissolve the Polish-Lithuanian parliament and nullify its session’s work. Rare in the 1650s, such disruptions were routine by the 1730s. Historian Piotr Lorenz ascribes the escalation to the nobility’s deepening conviction that no noble should be bound without his consent. <u>Pamphlets extolling the veto as the pillar of liberty</u>, he notes, multiplied over the same period.
      **Text 2**
      Polish nobles revered unanimous consent no less in the 1500s, when their parliament legislated productively. What changed was that great landowners and foreign courts came to profit from paralysis and found deputies willing to arrange it for a fee. Naturally, those who purchased so disreputable a service wished to see it dignified, and they had writers as well as deputies in their pay. The more sessions they wrecked, the more eloquence was required.
    stem: |-
      Based on the texts, the author of Text 2 would most likely argue that the pamphlets mentioned in the underlined portion of Text 1
    choices:
      - text: 'grew more numerous as a consequence of the development that Lorenz uses them to help explain.'
        correct: true
      - text: 'were the means by which powerful patrons instilled in the nobility the conviction that Lorenz describes.'
        mistake: |-
          Patrons did pay writers, but Text 2 says nobles already revered unanimous consent in the 1500s. The pamphlets exploited that belief; they didn’t create it.
      - text: 'celebrated a principle that had fewer sincere adherents among the nobility than Lorenz supposes.'
        mistake: |-
          Hired writers may have been insincere, yet Text 2 grants that nobles revered the principle. It denies that the reverence grew, not that it was widespread.
      - text: 'did more to encourage deputies to disrupt sessions than Lorenz’s account acknowledges.'
        mistake: |-
          In Text 2, deputies disrupt sessions because they are paid to. The pamphlets come afterward as an excuse, so their influence would be smaller, if anything.
    rationale: |-
      Lorenz takes the pamphlets as evidence of a deepening belief that caused more vetoes. Text 2 says the belief stayed constant and bribery caused the vetoes. Its last two sentences add that the bribers hired writers to justify the damage: more wrecked sessions, “more eloquence.” The rise in disruptions thus produced the rise in pamphlets.
      When two trends climb together, authors can disagree about which one drives the other.

  - id: ctc-011
    difficulty: medium
    topic: gelada vocalizations
    passage: |-
      **Text 1**
      Human speech joins two things: sound from the vocal folds and a rapid, rhythmic opening and closing of the mouth. Other primates display each separately. Macaques, for instance, smack their lips at a speechlike tempo but do so without voicing, and they hold their mouths fairly still when they call. Linguist Inés Navarro proposes that coordinating the two requires neural circuitry found only in species that have language.
      **Text 2**
      Geladas, monkeys of the Ethiopian highlands, are unusually vocal, though nothing suggests that their calls have words or grammar. During friendly encounters with females, males sometimes produce a “wobble,” moaning while they smack their lips. The resulting sound rises and falls several times per second, close to the rate of syllables in conversation. Visitors to gelada herds have reported the eerie impression of people talking nearby.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to Navarro’s proposal in Text 1?
    choices:
      - text: 'By arguing that the wobble shows geladas to possess a simple form of language'
        mistake: |-
          Geladas may sound like people talking, but Text 2 says there is no sign of words or grammar. The resemblance is in rhythm alone.
      - text: 'By noting that some monkeys can move their lips at a tempo like that of speech'
        mistake: |-
          This is true, but Text 1 already grants it for macaques. Navarro’s proposal concerns combining that movement with voicing, so tempo alone doesn’t address it.
      - text: 'By suggesting that macaques probably voice their lip smacks during friendly encounters'
        mistake: |-
          The friendly encounters in Text 2 involve geladas. Its author offers no information about macaques and no reason to think they have been described incorrectly.
      - text: 'By pointing out that the coordination in question occurs in a species without language'
        correct: true
    rationale: |-
      Navarro claims that only species with language can combine voicing with rapid mouth movement. A gelada’s wobble combines exactly those two things, a moan and lip smacking, yet geladas show no sign of words or grammar. They are a case that her proposal says shouldn’t exist.
      A real counterexample must match every part of the claim it challenges.

  - id: ctc-012
    difficulty: easy
    topic: family firm succession
    passage: |-
      **Text 1**
      When the founder of a family business retires, the company’s future depends heavily on how well the next leader has been trained. A daughter or son who has spent several years working for another employer brings back fresh ideas and tested skills. Founders who want their firms to last should encourage their children to gain such experience, then rotate them through every department before handing over control.
      **Text 2**
      A change of leadership at a family firm can be unsettling for the employees who aren’t relatives. Longtime managers may wonder whether they still have a future at the company, and some will leave, taking valuable knowledge with them. Retiring founders can prevent such losses by announcing their plans early and by giving experienced staff members a voice in the transition.
    stem: |-
      Which choice best describes a difference between the two texts’ advice to founders of family businesses?
    choices:
      - text: 'Text 1 focuses on preparing a successor, while Text 2 focuses on keeping existing employees.'
        correct: true
      - text: 'Text 1 favors choosing a relative as leader, while Text 2 favors choosing a longtime manager.'
        mistake: |-
          Text 2 wants managers to have a voice in the transition, which is different from putting one in charge. It never says who should lead.
      - text: 'Text 1 recommends retiring early, while Text 2 recommends staying on as long as possible.'
        mistake: |-
          Neither text says when a founder should retire. The word “early” appears in Text 2, where it describes announcing one’s plans.
      - text: 'Text 1 urges hiring staff from other companies, while Text 2 urges promoting from within.'
        mistake: |-
          The outside experience in Text 1 belongs to the founder’s own children, not to new staff, and Text 2 doesn’t discuss promotions.
    rationale: |-
      Both texts tell founders how to hand over a business smoothly, but they attend to different people. Text 1 is about training the daughter or son who will take over. Text 2 is about reassuring employees so that they don’t leave.
      Paired texts don’t have to disagree. Sometimes each simply covers a different side of one problem.

  - id: ctc-013
    difficulty: hard
    topic: Hull House
    passage: |-
      **Text 1**
      Hull House, the Chicago settlement founded in 1889, continually adjusted its programs to its immigrant neighbors’ response: offerings that drew crowds grew, while those that did not were dropped. Historian Leila Mansour therefore treats the mature program as a ranking, compiled in effect by the neighbors themselves, of what mattered to them. What flourished there they valued most; what languished they can have valued little.
      **Text 2**
      Chicago’s immigrants did not wait for reformers. Whatever a community could not imagine doing without—worship, decent burial, schooling in the mother tongue—it organized at once, at real sacrifice, and was thereafter loath to accept from other hands. Settlement houses were welcome to supply the remainder, and people made discerning, often enthusiastic use of them. To their credit, the settlements noticed which rooms filled and planned accordingly.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to Mansour’s interpretation in Text 1?
    choices:
      - text: 'By granting that the program reflected the neighbors’ choices but contending that they had little real desire for the offerings that flourished'
        mistake: |-
          Text 2 places those offerings below the essentials, but that doesn’t make them unwanted. People used the settlements in a “discerning, often enthusiastic” way.
      - text: 'By granting that the program reflected the neighbors’ choices but contending that an offering could have failed for the opposite of the reason she supposes'
        correct: true
      - text: 'By granting that the offerings that flourished were what the neighbors valued most but contending that some of those that languished mattered as well'
        mistake: |-
          The second half fits, but the first concedes too much. In Text 2, communities supplied what they valued most for themselves, leaving settlements only “the remainder.”
      - text: 'By granting that turnout was a sound measure of the neighbors’ priorities but contending that their own institutions responded to it more readily'
        mistake: |-
          This misplaces the objection. Text 2 praises the settlements for responding to turnout; what its account undermines is the use of that turnout to rank people’s priorities.
    rationale: |-
      Both texts say that settlements followed attendance. Mansour adds that an empty room means people cared little. But Text 2 says that communities provided their essentials themselves and were “loath,” or unwilling, to take them from outsiders. An offering might thus fail because it concerned something that mattered too much.
      When the second text never mentions the first, work out what its account predicts about the first author’s evidence.

  - id: ctc-014
    difficulty: easy
    topic: quantum dots
    passage: |-
      **Text 1**
      Quantum dots are crystals just a few billionths of a meter wide that glow when light shines on them. Their color depends on their size: smaller dots glow blue, and larger ones glow red. Because manufacturers can obtain an exact shade simply by controlling how large the crystals grow, quantum dots are valuable wherever precise colors are needed, most notably in television screens.
      **Text 2**
      Biologists often need to follow several kinds of protein in a cell at once, which requires labeling each kind with a clearly different color. Chemist Nuwan Bandara prepared quantum dots in five sizes and attached each size to a different protein. Under a microscope, the five proteins glowed in five distinct shades, and Bandara could easily track them as they moved through the cell.
    stem: |-
      Based on the texts, how does Bandara’s work in Text 2 relate to the discussion of quantum dots in Text 1?
    choices:
      - text: 'It reveals that the dots’ color depends on what they are attached to rather than on their size.'
        mistake: |-
          Each protein did have its own color, but only because Bandara gave each a different size of dot. Size still determined the shade.
      - text: 'It shows that the feature that makes the dots useful in screens is useful in another field as well.'
        correct: true
      - text: 'It offers a way to correct a flaw that has limited the dots’ use in television screens.'
        mistake: |-
          Text 1 presents the dots as a success in televisions and names no flaw. Bandara is working on cells, not on improving screens.
      - text: 'It suggests that the dots are harder to produce in exact sizes than manufacturers claim.'
        mistake: |-
          Bandara prepared five sizes and got five distinct shades. Nothing in Text 2 indicates that controlling the dots’ size was difficult.
    rationale: |-
      Text 1 says that choosing a dot’s size sets its color, which is valuable in televisions and wherever else precise colors are needed. Bandara uses that same feature to tell proteins apart. His work carries the idea from electronics into biology.
      When a second text uses the first text’s principle successfully in a new setting, it is extending that principle.

  - id: ctc-015
    difficulty: medium
    topic: theremin performance
    passage: |-
      **Text 1**
      A theremin is played without being touched: its pitch changes as the performer’s hand moves through the air near an antenna. With no keys or strings to feel for, writes music educator Claire Aubert, the player has nothing to go on but sound. <u>Even an expert must find each note by hearing an error and correcting it</u>, though so quickly that audiences seldom notice.
      **Text 2**
      Acoustician Eero Halonen asked professional thereminists to play familiar melodies while he occasionally silenced the instrument’s speaker, continuing to record its output. For the first several notes after the sound vanished, the players landed on pitches as accurately as before, apparently relying on well-practiced finger positions. Over longer silences, the spacing between their notes remained accurate, but the melody as a whole drifted gradually out of tune.
    stem: |-
      Based on the texts, what would Halonen (Text 2) most likely say about the underlined claim in Text 1?
    choices:
      - text: 'It holds for unfamiliar melodies, but experts can play familiar ones in tune indefinitely without listening.'
        mistake: |-
          Halonen tested only familiar melodies, and even those drifted out of tune during long silences. Neither half of this statement matches his results.
      - text: 'It overstates experts’ dependence on hearing, though hearing does help them stay in tune over time.'
        correct: true
      - text: 'It describes how experts play the opening notes of a melody, though not how they play the later ones.'
        mistake: |-
          The “first several notes” in Text 2 are those just after the sound was cut, and players found them accurately without hearing anything.
      - text: 'It rightly stresses listening, since experts misjudge the spacing between notes when they cannot hear.'
        mistake: |-
          Something did go wrong in long silences, but it was the overall tuning. Text 2 says that the spacing between notes remained accurate.
    rationale: |-
      Aubert says experts need sound to find “each note.” Halonen’s players hit several notes accurately in silence, so that claim is too strong. Still, their melodies slowly drifted when the silence lasted, which shows that listening does some work.
      If a study reports two results that point in different directions, choose the response that accounts for both.

  - id: ctc-016
    difficulty: hard
    topic: springtail jumps
    passage: |-
      **Text 1**
      A springtail escapes predators by snapping a tail-like appendage against the surface beneath it. Some pond-dwelling species, though launched spinning, usually land upright. Biologist Paul Mbarga credits the arched posture they adopt in midair, which lets air resistance halt the spin. In his trials, rigid replicas molded in that posture righted themselves as they fell, whereas straight replicas tumbled.
      **Text 2**
      Posture has received too much credit for pond springtails’ upright landings. Just before takeoff, the animal collects a droplet of water on a tube on its underside. This ballast lowers its center of mass, so that the body swings belly-down of its own accord, as a weighted toy does. When Sofia Acosta had springtails jump from a dry plate, they arched just as they do over water yet landed upright less than half as often.
    stem: |-
      Based on the texts, Mbarga (Text 1) and the author of Text 2 would most likely agree with which statement about pond-dwelling springtails?
    choices:
      - text: 'Their chances of landing upright are largely settled by what they do before leaving the surface.'
        mistake: |-
          This suits Text 2, where the droplet is collected before takeoff. Mbarga, however, credits a posture that the animals adopt once they are in midair.
      - text: 'Their ability to assume an arched posture varies with the kind of surface from which they jump.'
        mistake: |-
          The dry plate changed how the springtails landed, not how they arched. Text 2 says the posture was the same, and Mbarga doesn’t compare surfaces.
      - text: 'Their return to an upright position can occur without their making continual corrections in flight.'
        correct: true
      - text: 'Their body shape in midair contributes to upright landings but is insufficient to produce them.'
        mistake: |-
          This looks like middle ground, but Mbarga’s replicas righted themselves through shape alone. Nothing suggests that he considers the posture insufficient.
    rationale: |-
      The texts disagree about the cause, posture or droplet, so ask what those causes have in common. Mbarga’s replicas were rigid and couldn’t adjust, yet they righted themselves. In Text 2, the weighted body swings around “of its own accord.” In both accounts, physical forces turn the animal without ongoing steering.
      Common ground is what each side is already committed to, which may differ from a compromise between them.

  - id: ctc-017
    difficulty: easy
    topic: saguaro nurse plants
    passage: |-
      **Text 1**
      Young saguaro cacti are often found beneath “nurse plants,” such as palo verde trees. On one Arizona hillside, ecology student Rosa Pacheco planted fifty saguaro seedlings under trees and fifty in open ground. A year later, far more seedlings were alive under the trees. Pacheco concluded that the seedlings had survived because the trees shaded them from the intense desert sun.
      **Text 2**
      A palo verde gives a seedling more than shade. Its fallen leaves enrich the soil, and its low branches hide small plants from hungry animals. Simply comparing seedlings under trees with seedlings in the open can’t reveal which of these benefits matters. To test the effect of shade, a researcher would need to cover some seedlings with cloth canopies while keeping all other conditions the same.
    stem: |-
      Based on the texts, the author of Text 2 would most likely criticize Pacheco’s study (Text 1) for failing to
    choices:
      - text: 'include any seedlings that were growing in open ground.'
        mistake: |-
          A comparison group is important, but Pacheco had one: she planted fifty seedlings in the open. Text 2 says that this comparison isn’t enough.
      - text: 'follow the seedlings for long enough to see them mature.'
        mistake: |-
          One year may seem brief for a cactus, but Text 2 never raises the length of the study. Its objection concerns the conditions being compared.
      - text: 'consider the harm that fallen leaves can do to young cacti.'
        mistake: |-
          Text 2 mentions fallen leaves as a benefit, since they enrich the soil. It doesn’t suggest that they damage the seedlings.
      - text: 'separate shade from the other advantages that trees provide.'
        correct: true
    rationale: |-
      Pacheco credits shade for the seedlings’ survival. Text 2 replies that trees also supply richer soil and protection from animals, so her comparison “can’t reveal which of these benefits matters.” Any of the three could explain her result.
      An experiment identifies a cause only when that cause is the one thing that differs between the groups.

  - id: ctc-018
    difficulty: hard
    topic: Delia Derbyshire’s tape music
    passage: |-
      **Text 1**
      At the BBC in the 1960s, Delia Derbyshire built music by recording single sounds, altering their speed, and splicing the snippets of tape by hand. Her sketches abound in calculations, and they show what she was after: absolute regularity. The faint unevenness of her rhythms marks the distance between that ideal and her equipment. A digital reconstruction that removed it would bring us closer to her music than her own tapes do.
      **Text 2**
      Derbyshire may well have dreamed of mathematical exactness. But she did not compose in dreams; she composed by listening, playing each loop back and choosing the next sound to suit what she actually heard. A splice that fell slightly late thus shaped every subsequent decision. Straighten the rhythms, and those decisions become answers to questions no longer being asked.
    stem: |-
      Based on the texts, the two authors would most likely disagree about whether
    choices:
      - text: 'Derbyshire set out to give her rhythms the slight unevenness that can be heard in her recordings.'
        mistake: |-
          Text 2 values the unevenness but doesn’t call it planned. It allows that she dreamed of exactness and describes her adapting to splices that happened to fall late.
      - text: 'digital tools are capable of producing rhythms as regular as those that Derbyshire calculated.'
        mistake: |-
          Text 2 objects to straightening the rhythms without doubting that it can be done. The quarrel is over what would be lost in the process.
      - text: 'the limitations of Derbyshire’s equipment had an audible effect on the recordings that she completed.'
        mistake: |-
          Both authors hear such an effect. Text 1 blames equipment for the uneven rhythms, and Text 2 traces later choices to imperfect splices.
      - text: 'the irregularities in Derbyshire’s recordings can be separated from her compositional choices.'
        correct: true
    rationale: |-
      Text 1 treats the uneven rhythms as flaws that could be removed to reveal the real music. Text 2 concedes that Derbyshire may have wanted exactness, but argues that she chose each sound in response to the flaws already on the tape. Remove them, and her choices stop making sense. The dispute is whether flaws and composition come apart.
      Notice what an author concedes; the disagreement must lie somewhere else.

  - id: ctc-019
    difficulty: medium
    topic: taxi driver work hours
    passage: |-
      **Text 1**
      A taxi driver hoping to earn the most money in the fewest hours should work long shifts when fares are plentiful and go home early when they are scarce. Yet in one city’s trip records, economist Emre Demir found the reverse. He proposes that people who set their own hours aim for a fixed daily income and stop upon reaching it, whatever their occupation.
      **Text 2**
      Anthropologist Grace Sayers spent a season with independent clam diggers, who sell each day’s harvest at a price that buyers post in the morning. Clams were about equally easy to find throughout the season, and the diggers could stay out as long as the tide allowed. On high-price days, Sayers noticed, most left the flats well before the water returned; on low-price days, they dug until it forced them off.
    stem: |-
      Based on the texts, how would Demir (Text 1) most likely account for the behavior that Sayers observed (Text 2)?
    choices:
      - text: 'The diggers needed fewer clams on high-price days to bring in the sum they had in mind.'
        correct: true
      - text: 'The diggers arranged their hours so as to earn as much as possible for the time they spent.'
        mistake: |-
          That strategy, described at the start of Text 1, would mean digging longer when prices were high. The diggers did just the opposite.
      - text: 'The diggers had too little control over their hours to behave as the taxi drivers did.'
        mistake: |-
          The tide set an outer limit, but the diggers chose to leave early on some days. In doing so, they behaved much like the drivers.
      - text: 'The diggers raised their income goals on days when buyers offered more for the harvest.'
        mistake: |-
          Demir does speak of income goals, but he says they are fixed. A goal that rose with prices wouldn’t explain quitting early on good days.
    rationale: |-
      Demir thinks that people who control their hours stop once they reach a set daily income, “whatever their occupation.” Apply that to the diggers. When clams sell for more, a smaller harvest meets the goal, so they leave early; when clams are cheap, they must keep digging.
      To predict an author’s explanation, run the new facts through that author’s rule.

  - id: ctc-020
    difficulty: hard
    topic: auction winner’s curse
    passage: |-
      **Text 1**
      When bidders independently estimate an item’s uncertain worth, the highest estimate is usually too high, so the winner tends to overpay. Economist Jonas Hartmann auctioned sealed jars of coins and found that winners routinely lost money, and lost more as the number of bidders rose. Participants, he concludes, fail to grasp that outbidding many rivals is itself evidence of having overestimated.
      **Text 2**
      Calling a bid mistaken presupposes that we know what the bidder was buying. People relish prevailing over others, and the larger the field, the sweeter the victory. Maja Ekholm auctioned vouchers whose exact cash value was announced to everyone beforehand. Winning bids exceeded that value by margins comparable to those in coin-jar auctions, and the margins widened as bidders were added. Overpayment in auctions of either sort may simply be the price of a pleasure.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to Hartmann’s conclusion in Text 1?
    choices:
      - text: 'By noting that Ekholm’s results show the error in reasoning Hartmann identifies to persist even among fully informed bidders'
        mistake: |-
          Ekholm’s bidders overpaid, but they had nothing to estimate, so they couldn’t have made Hartmann’s error. Text 2 doubts that their bids were mistakes at all.
      - text: 'By contending that the excitement of facing many rivals leads bidders to inflate their estimates of an item’s cash value'
        mistake: |-
          This blends the two explanations. In Text 2, competition makes winning worth more to bidders; it doesn’t distort their beliefs about an item’s cash value.
      - text: 'By conceding that Hartmann has explained why winners overpay but not why their losses grow as bidders are added'
        mistake: |-
          Text 2 makes no such concession. It offers the pleasure of winning as an explanation for both the overpayment and its growth, in “auctions of either sort.”
      - text: 'By observing that the pattern Hartmann reports also arises where the misjudgment he posits has no opportunity to occur'
        correct: true
    rationale: |-
      Hartmann’s explanation needs uncertainty: bidders must be able to overestimate an item’s worth. Ekholm removed the uncertainty by announcing the value, and the same pattern appeared, with overpayment growing as bidders were added. The pattern therefore doesn’t prove faulty estimation; enjoying victory could produce it.
      If an effect survives after its supposed cause is removed, another explanation is in play.

  - id: ctc-021
    difficulty: easy
    topic: Angel Island station
    passage: |-
      **Text 1**
      From 1910 to 1940, many Chinese immigrants were detained at the Angel Island station in San Francisco Bay. Some carved poems about their homesickness and frustration into the wooden walls of the barracks. Because most of the poems are unsigned, it is tempting to picture each one as a purely private act, the work of a lonely writer who expected no one to read it.
      **Text 2**
      Close study of the walls at Angel Island shows that the poems often echo one another. Some repeat images and phrases found in other poems in the barracks. In certain cases, a writer borrowed the rhymes of an earlier poem in order to answer it, following an old Chinese custom of exchanging verses. The detainees were evidently reading the walls as well as writing on them.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to the idea in Text 1 that each poem was “a purely private act”?
    choices:
      - text: 'By agreeing, since the writers chose to leave most of their poems unsigned'
        mistake: |-
          The lack of signatures is the reason given in Text 1 for the idea. Text 2 presents different evidence, which points the other way.
      - text: 'By agreeing, since the poems follow customs that few detainees would have known'
        mistake: |-
          Text 2 mentions an old custom, but it is a custom of exchanging verses, and the detainees evidently knew it well enough to take part.
      - text: 'By disagreeing, since some of the poems were written in reply to others'
        correct: true
      - text: 'By disagreeing, since the repeated phrases suggest that the poems had one author'
        mistake: |-
          The author would disagree, but not for this reason. Text 2 takes the repeated phrases as a sign of different writers reading each other.
    rationale: |-
      A purely private poem has no audience. Text 2 reports that writers borrowed from earlier poems and even answered them, so detainees were reading and responding to one another. That evidence makes the poems look like a conversation.
      First decide whether the second author would agree or disagree, and then check that the reason comes from that author’s text.

  - id: ctc-022
    difficulty: medium
    topic: Enceladus plumes
    passage: |-
      **Text 1**
      Jets near the south pole of Saturn’s moon Enceladus spray material from a buried ocean into space. Flying through this plume, the Cassini spacecraft detected salts, organic compounds, and molecular hydrogen, which some microbes on Earth use for energy. None of this demonstrates that anything lives there. It does indicate that the ocean offers several of the things that life as we know it requires.
      **Text 2**
      Jupiter’s moon Europa may be as promising a habitat as Enceladus, but reaching its ocean could mean landing and boring through kilometers of ice. Enceladus delivers its ocean to us. A spacecraft could gather fresh samples on pass after pass without ever touching down, sparing designers the weight and risk of a lander. For an agency with a limited budget, that consideration should be decisive.
    stem: |-
      Which choice best describes a difference in how the authors of the two texts discuss the plume of Enceladus?
    choices:
      - text: 'The author of Text 1 treats it as evidence that the ocean is inhabited, whereas the author of Text 2 regards that question as unsettled.'
        mistake: |-
          Text 1 says the ocean has things that life requires, but it explicitly denies that this shows anything lives there. Habitable doesn’t mean inhabited.
      - text: 'The author of Text 1 stresses the variety of its contents, whereas the author of Text 2 stresses the risks of flying through it.'
        mistake: |-
          The first half is reasonable, but the risk in Text 2 belongs to a lander. Flying through the plume is presented as the safer option.
      - text: 'The author of Text 1 values it for what it reveals about the ocean, whereas the author of Text 2 values it for making the ocean easier to study.'
        correct: true
      - text: 'The author of Text 1 considers it by itself, whereas the author of Text 2 uses it to show that Enceladus is more hospitable than Europa.'
        mistake: |-
          Text 2 does compare the moons, yet it allows that Europa may be an equally good habitat. Enceladus wins on convenience, not on suitability for life.
    rationale: |-
      Text 1 lists what was found in the plume and concludes that the ocean has ingredients for life. Text 2 says nothing about those ingredients; it argues that the plume lets a spacecraft sample the ocean without landing. One emphasizes findings and the other access.
      In a two-part choice, verify each half separately, since wrong answers often get one half right.

  - id: ctc-023
    difficulty: hard
    topic: silent film benshi
    passage: |-
      **Text 1**
      In Japan, silent films were accompanied by *benshi*, live narrators. Early Japanese directors, unreflectively reproducing the view from a theater seat, favored static shots that left stories obscure, and the benshi prospered by supplying the deficiency. The era’s abundant imports, however lucidly edited, needed them no less, their customs being unfamiliar and their intertitles foreign. Audiences paid for explanation, and only because they could not do without it.
      **Text 2**
      A public raised on chanted puppet drama came to the cinema already wanting a storyteller. Patrons would return to a picture they knew by heart just to hear a rival benshi’s rendition. Japanese directors, perfectly aware of brisker methods, held their shots as a songwriter leaves room for the singer. If their films are baffling when screened in silence today, that is because the gaps were made to measure.
    stem: |-
      Based on the texts, both authors would most likely agree with which statement?
    choices:
      - text: 'The visual style of early Japanese films was shaped by directors’ expectation that benshi would accompany them.'
        mistake: |-
          This is the view of Text 2 alone. In Text 1, directors copied the stage “unreflectively,” and the benshi prospered afterward by making up for the results.
      - text: 'The benshi’s appeal extended to films that Japanese audiences were capable of following without assistance.'
        mistake: |-
          The lucidly edited imports make this look shared, but Text 1 says that audiences couldn’t follow those either. Only Text 2 has people enjoying narration that they didn’t need.
      - text: 'Demand for benshi would have persisted even if Japanese directors had made their films self-explanatory.'
        correct: true
      - text: 'The difficulty of following early Japanese films unaided was a principal source of the benshi’s popularity.'
        mistake: |-
          Both authors admit the difficulty, but only Text 1 makes it a cause. In Text 2, audiences wanted storytellers first, and directors left gaps to suit them.
    rationale: |-
      The authors disagree about whether obscure films created the benshi’s audience or the reverse. Now imagine that Japanese films had been clear. For Text 1, the many imported films would still have needed explaining. For Text 2, people would still have wanted a storyteller, even for a story they knew. Either way, demand survives.
      Two authors can be committed to the same conclusion for entirely different reasons.

  - id: ctc-024
    difficulty: medium
    topic: walrus whiskers
    passage: |-
      **Text 1**
      A walrus feeding on the dark seafloor sweeps the mud with hundreds of stiff, sensitive whiskers. In wild adults, these are often worn to stubs. Since a shorter whisker reaches less far and bends less readily, such wear must dull the animal’s sense of touch. The long whiskers of walruses in aquariums, which are fed by hand, show the organ as it functions best.
      **Text 2**
      A whisker has no nerves along its shaft; it merely passes forces to receptors in the follicle at its base. A short, rigid shaft does this at least as faithfully as a long, flexible one, particularly when pushed through sediment. Constant rooting for clams certainly grinds a wild walrus’s whiskers down, but what remains is a tool well suited to the job. Luxuriant whiskers indicate only that an animal hasn’t been digging.
    stem: |-
      Based on the texts, the author of Text 2 would most likely disagree with the author of Text 1 about whether
    choices:
      - text: 'foraging on the seafloor is what shortens the whiskers of wild walruses.'
        mistake: |-
          Text 2 says rooting “certainly” grinds whiskers down, and Text 1 implies the same by contrasting wild walruses with hand-fed ones. They share this view.
      - text: 'worn whiskers are less flexible than whiskers that have grown long.'
        mistake: |-
          Text 1 says a short whisker bends less, and Text 2 calls it rigid. They agree on the stiffness and differ over its effect.
      - text: 'walruses depend on their sense of touch to locate food in the mud.'
        mistake: |-
          Text 2 notes that the shaft has no nerves, but it still describes whiskers as tools for sensing. Neither author doubts that touch matters.
      - text: 'worn whiskers put a walrus at a disadvantage in detecting its prey.'
        correct: true
    rationale: |-
      Text 1 claims that wear “must dull” a walrus’s sense of touch. Text 2 answers that a short whisker transmits forces “at least as faithfully” as a long one and is well suited to digging for clams. They clash over whether the wear does any harm.
      For a disagreement, you should be able to point to a yes in one text and a no in the other.

  - id: ctc-025
    difficulty: easy
    topic: Joseon rain gauges
    passage: |-
      **Text 1**
      Korea’s Joseon dynasty introduced standardized rain gauges in the 1440s, and measurements taken in Seoul from the late 1700s onward still survive. After each rainfall, an official dipped a ruler into a metal cylinder and recorded the water’s depth. Comparing yearly totals from these records with modern ones, a student researcher found the older totals slightly lower and concluded that Seoul’s climate has become wetter.
      **Text 2**
      The Joseon records are remarkable, but they were not collected in the way that modern data are. Officials generally didn’t measure snowfall, and very light rains were too shallow to register on their rulers. Today’s instruments capture both. Unless the older figures are adjusted for these omissions, they will fall short of modern totals even for years in which just as much water fell.
    stem: |-
      Based on the texts, how would the author of Text 2 most likely respond to the student researcher’s conclusion in Text 1?
    choices:
      - text: 'By arguing that Seoul may have received more snow in the past than it does now'
        mistake: |-
          Text 2 says that snow went unmeasured, which tells us nothing about whether there was more of it. No claim about changing snowfall is made.
      - text: 'By suggesting that Joseon officials tended to exaggerate the depth of the rainwater'
        mistake: |-
          Exaggeration would make the old totals too high. Text 2 argues that they are too low because some rain and snow were left out.
      - text: 'By recommending that the modern totals be replaced with more accurate figures'
        mistake: |-
          Text 2 does call for an adjustment, but to the older figures. It treats today’s instruments as giving the more complete measurements.
      - text: 'By warning that the gap in the totals may be due to how they were measured'
        correct: true
    rationale: |-
      The student sees lower totals in the past and concludes that the climate has changed. Text 2 explains that the old method missed snow and very light rain, so its totals would be lower even if the climate had stayed the same.
      Before trusting a comparison between two sets of numbers, ask whether both were collected in the same way.
