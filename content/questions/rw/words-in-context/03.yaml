subskill: Words in Context
questions:
  - id: wic-051
    difficulty: hard
    topic: fresh start effect
    passage: |-
      One could ascribe January’s surge of new diets and savings plans to remorse over holiday excess, and were January the only case, few would object. As a general account of the “fresh start effect,” however, that explanation is ______ unless one is prepared to suppose that people also run riot on the eve of every new semester, month, and week.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'unassailable'
        mistake: |-
          Unassailable means impossible to attack. That reverses the logic of “unless”: the far-fetched supposition is what the explanation would need to survive, not what would defeat it.
      - text: 'tautological'
        mistake: |-
          A tautological explanation is circular, merely restating what it should explain. This one names a real cause, remorse; its flaw is that the cause is missing in most cases.
      - text: 'inscrutable'
        mistake: |-
          Inscrutable means impossible to understand. The word is suitably negative, but the writer understands the explanation perfectly well and even spells out what it would require.
      - text: 'untenable'
        correct: true
    rationale: |-
      The remorse explanation works for January. To work generally, it would need people to overindulge before every semester, month, and week, which the writer treats as absurd. A view that can be kept only by accepting something absurd is untenable, or impossible to defend.
      When “unless” introduces a condition that nobody would accept, read the main clause as the writer’s real verdict.

  - id: wic-052
    difficulty: hard
    topic: snow algae albedo
    passage: |-
      Because algae tint the snowfield evenly from edge to edge, glaciologist Saran Ganbold does not fault an earlier team for having measured its reflectivity at a single spot. Less forgivable, in her view, is that the team measured on a single day: its estimate of the whole summer’s melting could have been sound only if the property in question were ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'ubiquitous'
        mistake: |-
          Ubiquitous means present everywhere. It echoes “edge to edge,” but Ganbold has already excused the sampling of one location. Her complaint concerns change over time.
      - text: 'volatile'
        mistake: |-
          Volatile means liable to change suddenly, which may be what Ganbold thinks reflectivity really is. The blank, though, states what would have to be true for one measurement to suffice.
      - text: 'quantifiable'
        mistake: |-
          Quantifiable means able to be measured. The team did measure reflectivity, so that condition was met; it doesn’t explain why one day’s value was inadequate.
      - text: 'immutable'
        correct: true
    rationale: |-
      Follow the parallel. One spot was enough because reflectivity was the same everywhere. One day would be enough only if reflectivity were the same at all times, or immutable, meaning unchanging.
      The words “only if” and “were” signal a condition that the speaker believes false, so the blank holds the opposite of what Ganbold thinks about the snow.

  - id: wic-053
    difficulty: easy
    topic: 'fiction: robot minding a shop'
    passage: |-
      The following text is from a short story.
      By noon, not one person had entered the hardware shop, and the robot left in charge was growing concerned. Hoping to ______ some customers, it polished the front window, arranged the brightest paint cans in a pyramid, and stood in the doorway waving a feather duster at everyone who passed.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'imitate'
        mistake: |-
          To imitate is to copy. A robot might copy people in another story, but polishing windows and building displays are a shopkeeper’s actions, not a customer’s.
      - text: 'repay'
        mistake: |-
          To repay is to give back what is owed. Shops do handle money, but nothing suggests that the robot owes anyone anything.
      - text: 'avoid'
        mistake: |-
          To avoid is to keep away from. The robot is worried by the empty shop and waves at passersby, so it wants people to come closer.
      - text: 'attract'
        correct: true
    rationale: |-
      The robot’s problem is that nobody has come in. It responds by cleaning the window, building a bright display, and waving at people, all ways of drawing them inside. To attract customers is to draw them in.
      When a blank names a character’s goal, ask what the listed actions would accomplish.

  - id: wic-054
    difficulty: medium
    topic: ikebana asymmetry
    passage: |-
      Visitors accustomed to round, evenly filled bouquets sometimes take the lopsided lines and empty spaces of an ikebana arrangement for a daring experiment by its maker. Yet there is nothing especially ______ about such asymmetry: Japanese schools of flower arranging have been passing it from teacher to pupil for centuries.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'orthodox'
        mistake: |-
          Orthodox means following accepted tradition, which describes the asymmetry well. After “nothing especially,” however, it would deny the very tradition that the sentence goes on to describe.
      - text: 'innovative'
        correct: true
      - text: 'deliberate'
        mistake: |-
          Deliberate means intentional. Lopsided lines might look accidental, but a technique that has been taught for centuries is certainly used on purpose.
      - text: 'ornate'
        mistake: |-
          Ornate means heavily decorated. Spare arrangements may indeed not be ornate, but centuries of teaching are evidence about a style’s age, not its amount of decoration.
    rationale: |-
      Visitors think the asymmetry is a “daring experiment,” and “Yet” signals that they are mistaken: it has been taught for centuries. So there is nothing especially innovative, or new and original, about it.
      Watch for a negative just before the blank. Here you need the word for what the visitors believe, since “nothing” cancels it.

  - id: wic-055
    difficulty: hard
    topic: Etruscan inscriptions
    passage: |-
      An epigrapher who reads an obscure Etruscan word as “offering” observes that museum catalogs, without exception, class the objects bearing it as gifts to gods. Her critics grant that she may be right and that all concerned have acted in good faith. But the objects were acquired with no record of where they were found, and the catalogers, having only the inscriptions to go on, all reached for a glossary that she had published as a student. The catalogs’ unanimity is therefore ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'fortuitous'
        mistake: |-
          Fortuitous means happening by chance. Nobody planned the agreement, but it is no coincidence: catalogers who all used the same glossary were bound to reach the same result.
      - text: 'disingenuous'
        mistake: |-
          Disingenuous means insincere. The agreement is misleading, which makes this tempting, but even the critics accept that everyone involved acted “in good faith.”
      - text: 'factitious'
        correct: true
      - text: 'dispositive'
        mistake: |-
          Dispositive means settling a question. The epigrapher treats the agreement that way, but labels derived from her own translation can’t establish that the translation is correct.
    rationale: |-
      The epigrapher cites the catalogs as independent support, but the catalogers took the word’s meaning from her own glossary. Without intending to, she manufactured the agreement that she now points to. Something produced artificially instead of arising on its own is factitious.
      Trace evidence back to its source. Once you see the circle, you can rule out luck and proof, and the concession rules out dishonesty.

  - id: wic-056
    difficulty: easy
    topic: scallop mirror eyes
    passage: |-
      Crystals of guanine are remarkably ______, serving many different purposes in the animal world. They give fish scales a silvery shine, help certain chameleons change color, and, in the dozens of tiny eyes along the edge of a scallop’s shell, fit together like tiles to form mirrors that focus light.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'versatile'
        correct: true
      - text: 'scarce'
        mistake: |-
          Scarce means in short supply. The uses may sound unusual, but crystals found in fish, chameleons, and scallops are evidently widespread.
      - text: 'durable'
        mistake: |-
          Durable means long-lasting. The mention of shells and tiles may suggest toughness, but the text never says how well the crystals hold up.
      - text: 'uniform'
        mistake: |-
          Uniform means all the same. Tiles often match one another, but the sentence is about how many different jobs the crystals perform.
    rationale: |-
      The phrase after the blank explains it: the crystals serve “many different purposes.” Three examples follow, involving shine, color change, and vision. Something that can be used in many ways is versatile.
      When a passage lists examples, choose the word that covers all of them rather than one that suits a single detail.

  - id: wic-057
    difficulty: easy
    topic: 'fiction: captain’s first shore winter'
    passage: |-
      The following text is from a short story.
      It was Captain Mulligan’s first winter ashore in forty years, and she missed her ship badly. Her brother knew better than to <u>raise</u> the subject at supper. He talked instead about the price of coal and the neighbor’s goat, while she gazed past him toward the harbor.
    stem: |-
      As used in the text, what does the word “raise” most nearly mean?
    choices:
      - text: 'Lift'
        mistake: |-
          Sailors raise, or lift, anchors and sails, but what the brother avoids raising is a subject of conversation, which can’t be physically picked up.
      - text: 'Mention'
        correct: true
      - text: 'Increase'
        mistake: |-
          To raise a price is to increase it, and a price does appear in the next sentence. Here, though, the verb’s object is “the subject.”
      - text: 'Collect'
        mistake: |-
          “Raise” means collect when people gather money for a cause. The brother isn’t gathering anything; he is choosing what to talk about.
    rationale: |-
      The brother decides not to raise the subject of the ship, and the next sentence says that he “talked instead” about other things. Raising a subject must therefore mean speaking of it, or mentioning it.
      For a word with many meanings, put each choice into the sentence and see which one works with the object of the verb.

  - id: wic-058
    difficulty: medium
    topic: Sor Juana’s verse
    passage: |-
      The seventeenth-century poet Sor Juana Inés de la Cruz depended on powerful allies for the freedom to study and write in her Mexico City convent. Such friendships could not be left to chance, and she took care to ______ them, sending the viceroy’s household a steady stream of birthday verses, compliments, and small gifts.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'scrutinize'
        mistake: |-
          To scrutinize is to examine closely. That fits “took care,” but sending poems and presents is a way of strengthening a friendship, not of inspecting it.
      - text: 'relinquish'
        mistake: |-
          To relinquish is to give up. Convent life may suggest leaving worldly ties behind, yet Sor Juana depended on these allies and kept writing to them.
      - text: 'cultivate'
        correct: true
      - text: 'emulate'
        mistake: |-
          To emulate is to imitate something admired. She praised her allies, but “them” refers to her own friendships, which she was maintaining rather than copying.
    rationale: |-
      Sor Juana needed these friendships and wouldn’t leave them “to chance,” so she kept up a flow of poems and gifts. To cultivate a relationship is to develop it through steady attention, much as a gardener tends a plant.
      Identify what a pronoun after the blank stands for. Here “them” means the friendships, and the verb has to suit that noun.

  - id: wic-059
    difficulty: hard
    topic: mental accounting of refunds
    passage: |-
      It would be wrong to call the households in Carmen Delgado’s study extravagant with their tax refunds; they parted with the money no faster than with their wages. But whereas wages were marshaled toward definite ends, the spending of refunds was ______: a lamp one week, half a course of tennis lessons the next, some shelving that was never put up.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'profligate'
        mistake: |-
          Profligate means recklessly extravagant. Unused shelving sounds wasteful, but the first sentence expressly rejects extravagance as a description of these households.
      - text: 'parsimonious'
        mistake: |-
          Parsimonious means stingy. Denying that the households were extravagant doesn’t make them stingy; they spent refunds at about the pace of ordinary income.
      - text: 'surreptitious'
        mistake: |-
          Surreptitious means secretive. People may hide indulgences, but nothing here was concealed, and secrecy isn’t the opposite of spending toward definite ends.
      - text: 'desultory'
        correct: true
    rationale: |-
      The first sentence sets aside how freely the money was spent. The real contrast is with wages “marshaled toward definite ends,” and the examples show unrelated, half-finished purchases. Desultory means drifting from one thing to another without a plan.
      When a writer begins by ruling out one description, discard any choice that brings it back in fancier language.

  - id: wic-060
    difficulty: hard
    topic: Kilwa trade
    passage: |-
      Kilwa’s command of the medieval gold trade made it wealthier than most ports on the Swahili coast, but preeminence should not be mistaken for difference in kind. A historian who treated the city’s coral-stone mosques and taste for Chinese ceramics as ______ would be hard pressed to account for the ruins of dozens of lesser towns between Somalia and Mozambique.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'paradigmatic'
        mistake: |-
          Paradigmatic means serving as a typical model, which is close to the writer’s own view. The blank belongs to a mistaken historian, whom similar ruins elsewhere would contradict.
      - text: 'ostentatious'
        mistake: |-
          Ostentatious means showy. It suits the talk of gold and imported ceramics, but other towns’ ruins wouldn’t disprove that Kilwa was showing off. The issue is whether it was different.
      - text: 'derivative'
        mistake: |-
          Derivative means copied from elsewhere. A historian who believed that would have no trouble with similar remains in other towns and might even welcome them.
      - text: 'idiosyncratic'
        correct: true
    rationale: |-
      The writer warns against seeing Kilwa as different “in kind” from its neighbors, implying that lesser towns had similar mosques and ceramics. Those ruins would embarrass a historian who called such features idiosyncratic, or peculiar to Kilwa alone.
      Ask whose view the blank expresses. Here it is the view being rejected, so the word must clash with the evidence.

  - id: wic-061
    difficulty: easy
    topic: tapir seed dispersal
    passage: |-
      Tapirs swallow fruit in great quantities and deposit the seeds far from the parent trees, helping tropical forests spread. Not every seed survives the trip, though. Those with hard, thick coats usually pass through the animal unharmed, while more ______ seeds are easily crushed by its teeth.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'fragile'
        correct: true
      - text: 'sturdy'
        mistake: |-
          Sturdy means strongly built. That describes the hard-coated seeds that survive, and “while” tells you that the blank describes the other kind.
      - text: 'distant'
        mistake: |-
          Distant means far away. Tapirs do carry seeds a long way, but distance has no bearing on whether teeth can crush a seed.
      - text: 'plentiful'
        mistake: |-
          Plentiful means existing in large numbers. It recalls “great quantities,” but the sentence contrasts seeds by their toughness, not by how common they are.
    rationale: |-
      “While” sets up a contrast between two kinds of seeds. One kind has hard, thick coats and comes through unharmed; the other is “easily crushed.” Something that breaks easily is fragile.
      In a contrast, use the half that is fully described to predict the half with the blank, then confirm your prediction with the words that follow.

  - id: wic-062
    difficulty: medium
    topic: 'poem: address to a snail'
    passage: |-
      The following text is from a poem. The speaker addresses a snail.
      > You mean to cross the road by noon,
      > and I admire the plan, my friend.
      > But carts will come this way quite soon,
      > and you’re an hour from the end.
      > It is not ______, though bold and grand,
      > so pardon, please, this lifting hand.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'audacious'
        mistake: |-
          Audacious means daring. The speaker calls the plan bold in the same line, so saying that it is not audacious would be a contradiction.
      - text: 'perilous'
        mistake: |-
          Perilous means dangerous, and the crossing surely is. But the blank follows “not,” and a safe plan would give the speaker no reason to intervene.
      - text: 'viable'
        correct: true
      - text: 'commendable'
        mistake: |-
          Commendable means worthy of praise. The speaker does find a fault in the plan but openly admires it; the trouble is that it can’t succeed.
    rationale: |-
      The speaker admires the snail’s plan but sees that carts will arrive long before the snail can finish crossing. That is why a hand lifts it. The scheme is not viable, meaning not capable of working.
      Read a poem in sentences, just as you would prose, and let its logic choose the word instead of its sound.

  - id: wic-063
    difficulty: hard
    topic: Hallucigenia reconstruction
    passage: |-
      The Cambrian animal *Hallucigenia* was first reconstructed upside down, walking on its spines. Better fossils have since established which rows were legs and which end bore the head. It would be too much to say that such finds have put a stop to conjecture about how the creature lived, but they do ______ it: theorists still roam, only within a smaller field.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'preclude'
        mistake: |-
          To preclude is to prevent entirely. That would amount to putting a stop to conjecture, which the writer says is “too much” to claim.
      - text: 'circumvent'
        mistake: |-
          To circumvent is to find a way around an obstacle. The finds don’t let scientists bypass conjecture; the theorizing continues, with fewer possibilities open.
      - text: 'circumscribe'
        correct: true
      - text: 'substantiate'
        mistake: |-
          To substantiate is to support with evidence, as fossils often do. These fossils, however, are described as narrowing the range of guesses, not as confirming the guesses.
    rationale: |-
      “It would be too much to say” tells you that the blank is a milder version of stopping conjecture. Theorists can still speculate, but fewer ideas now fit the facts. To circumscribe something is to set limits around it.
      When a writer backs away from a strong claim, look for a word that points in the same direction with less force.

  - id: wic-064
    difficulty: medium
    topic: Nan Madol
    passage: |-
      No one knows how the builders of Nan Madol, a complex of artificial islets off Pohnpei in Micronesia, moved basalt columns weighing many tons. The suggestion that they used rafts is certainly ______, given the islanders’ seafaring skill and the site’s position in a lagoon, but archaeologists have yet to find direct evidence for it.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'conclusive'
        mistake: |-
          Conclusive means settling a question. The suggestion has points in its favor, but “no one knows” the answer and direct evidence is still lacking.
      - text: 'plausible'
        correct: true
      - text: 'dubious'
        mistake: |-
          Dubious means doubtful. It may seem to fit the lack of evidence, but the blank is explained by the seafaring skill and the lagoon, which both favor rafts.
      - text: 'ambiguous'
        mistake: |-
          Ambiguous means open to more than one meaning. The truth is uncertain, but the suggestion itself is perfectly clear: the stones were moved on rafts.
    rationale: |-
      Two clues limit the blank. “Given” introduces reasons to believe the raft idea, so the word is favorable. “But” adds that there is no direct evidence, so the word can’t be too strong. Plausible, meaning reasonable though unproven, satisfies both.
      After deciding whether a blank is positive or negative, check how strong a word the text allows.

  - id: wic-065
    difficulty: easy
    topic: restaurant menu layout
    passage: |-
      A consultant urged a café owner to replace her crowded six-page menu with a single, clearly organized sheet. The owner was ______ to make the change, fearing that regular customers would miss their favorite dishes, and she put it off for nearly a year before finally agreeing to try it.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'eager'
        mistake: |-
          Eager means keen to act. It could describe the consultant, but an owner who worries and delays for a year is far from keen.
      - text: 'qualified'
        mistake: |-
          Qualified means having the needed skills. The owner may have them, but her fear and her long delay reveal her feelings, not her abilities.
      - text: 'forbidden'
        mistake: |-
          Forbidden means not allowed. Nobody prevented the change; the owner held back because of her own concern about what customers would think.
      - text: 'reluctant'
        correct: true
    rationale: |-
      The owner feared the results of the change, put it off for almost a year, and only “finally” agreed. A person who hesitates because she doesn’t want to do something is reluctant.
      If a blank describes someone’s attitude, gather what that person thinks and does in the rest of the sentence and name the feeling behind it.

  - id: wic-066
    difficulty: medium
    topic: Fayum portraits
    passage: |-
      The painters of Roman Egypt’s Fayum portraits often worked with just a few pigments, chiefly white, black, red, and yellow. Yet the faces they produced seem anything but limited in color, for the artists learned to ______ their narrow palette by layering and blending strokes of tinted wax into a wealth of intermediate tones.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'dispense with'
        mistake: |-
          To dispense with something is to do without it. The painters overcame the palette’s limits, but they went on using the same few pigments.
      - text: 'call attention to'
        mistake: |-
          This means to make something noticeable. Since the faces seem “anything but limited in color,” the technique hid the narrowness of the palette instead.
      - text: 'compensate for'
        correct: true
      - text: 'adhere to'
        mistake: |-
          To adhere to something is to stick with it. The painters did keep their pigments, but sticking with a limit wouldn’t explain why the faces look richly colored.
    rationale: |-
      The painters had a disadvantage, few pigments, and still achieved rich color. Layering and blending is how they made up for the shortage, and to compensate for something is to make up for it.
      The word “for” after the comma means “because,” so the completed clause has to explain the surprising result. Test each choice against that job.

  - id: wic-067
    difficulty: hard
    topic: 'fiction: radio host’s only caller'
    passage: |-
      The following text is from a short story.
      The night’s only caller had a recording of everything Norwood had ever said on the air, and he read back a prediction she had made in 1994. She would have liked to ______ it. But the phrasing was so unmistakably hers, and she had so often lectured listeners on standing by one’s word, that she could only ask what else he had.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'repudiate'
        correct: true
      - text: 'corroborate'
        mistake: |-
          To corroborate is to confirm with evidence. Recognizing her own phrasing would help her confirm the quotation, yet “But” presents it as an obstacle to what she wants.
      - text: 'expound'
        mistake: |-
          To expound is to explain in detail, a natural wish for a radio host. Nothing about owning the words or standing by them would stop her from explaining them.
      - text: 'arrogate'
        mistake: |-
          To arrogate is to claim something without having a right to it. Ownership is at issue, but the prediction is already hers, and she wishes that it weren’t.
    rationale: |-
      Two things stop Norwood: the words are obviously hers, and she has preached standing by one’s word. Both would prevent her from disowning the prediction. To repudiate a statement is to reject it or refuse to be associated with it.
      When a character’s wish is blocked, work backward from the obstacles and ask which action they would make impossible.

  - id: wic-068
    difficulty: hard
    topic: Königsberg bridges
    passage: |-
      In proving that no walk could cross each of Königsberg’s seven bridges exactly once, Leonhard Euler disregarded every distance and shape, retaining only which landmasses were joined to which. So drastic an abstraction might be expected to ______ the proof’s bearing on the actual city, if not to sever the connection outright. In fact, the conclusion binds a real pedestrian absolutely.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'abrogate'
        mistake: |-
          To abrogate is to abolish completely. That is as extreme as severing the connection, whereas “if not” requires the blank to be the milder of two outcomes.
      - text: 'accentuate'
        mistake: |-
          To accentuate is to make more prominent. It fits the proof’s real success, but the blank gives the mistaken expectation that “In fact” goes on to correct.
      - text: 'attenuate'
        correct: true
      - text: 'adumbrate'
        mistake: |-
          To adumbrate is to sketch faintly or foreshadow. Euler’s abstraction resembles an outline, but outlining the proof’s relevance isn’t a step toward cutting that relevance off.
    rationale: |-
      The pattern “X, if not Y” places a weaker possibility before a stronger one. The stronger is severing the proof’s connection to the real city, so the weaker must be thinning that connection. To attenuate is to weaken or reduce.
      The last sentence confirms the direction: contrary to expectation, the proof applies with full force. Use such paired phrases to judge a word’s degree.

  - id: wic-069
    difficulty: easy
    topic: Mundaneum index cards
    passage: |-
      The Mundaneum, founded in Belgium by Paul Otlet and Henri La Fontaine, attempted to catalog the world’s knowledge on some twelve million index cards. A numbering system that assigned every subject its own code was ______ to the project: without it, the staff could never have found a particular card among so many drawers.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'harmful'
        mistake: |-
          Harmful means causing damage. The sentence does describe a problem, but that problem would have arisen without the numbering system, not because of it.
      - text: 'similar'
        mistake: |-
          Similar means alike. The numbering system was a working part of the project, and the text isn’t comparing it with the project as a whole.
      - text: 'unrelated'
        mistake: |-
          Unrelated means having no connection. The staff relied on the codes to locate cards, so the system was closely tied to their work.
      - text: 'essential'
        correct: true
    rationale: |-
      The words after the colon explain the blank: without the numbering system, the staff “could never” have found a card. Something that a project can’t work without is essential to it.
      A colon often introduces the reason for the statement before it, so read to the end of the sentence before you choose.

  - id: wic-070
    difficulty: medium
    topic: soft robotic grippers
    passage: |-
      Soft robotic grippers, which curl around objects when inflated, are often said to be suitable only for light loads such as berries and eggs. Engineer Darius Yazdani needed just one demonstration to ______ that generalization. Before an audience of manufacturers, his silicone gripper picked up a raspberry and then, with no adjustment, a bowling ball.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'exemplify'
        mistake: |-
          To exemplify is to give a typical case of something. The raspberry fits the generalization, but the bowling ball is exactly what it says soft grippers can’t handle.
      - text: 'refute'
        correct: true
      - text: 'formulate'
        mistake: |-
          To formulate is to put an idea into words or develop it. The generalization was already widely repeated, and Yazdani’s result goes against it.
      - text: 'evade'
        mistake: |-
          To evade is to dodge. Yazdani does disagree with the claim, but he confronts it directly and publicly with a test instead of avoiding it.
    rationale: |-
      The generalization says that soft grippers can handle “only” light loads. Lifting a bowling ball shows that this is false, and to refute a claim is to prove it false.
      No contrast word warns you here, so you have to compare the claim with the evidence yourself. A single counterexample is enough to defeat a claim that contains “only.”

  - id: wic-071
    difficulty: hard
    topic: volunteer firefighter recruitment
    passage: |-
      Volunteer fire companies that host pancake breakfasts enlist more recruits than those that don’t, and the pattern recurs too dependably to be a fluke. Sociologist Bisi Adeyemi nonetheless suspects that the apparent effect is ______. Only companies in close-knit towns attempt such events, she notes, and those towns would scarcely want for volunteers if no one ever heated a griddle.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'fortuitous'
        mistake: |-
          Fortuitous means happening by chance. Adeyemi does doubt the effect, but chance has been ruled out, and she offers a systematic reason for the pattern.
      - text: 'spurious'
        correct: true
      - text: 'transitory'
        mistake: |-
          Transitory means short-lived. That would grant that breakfasts boost recruitment for a while, but Adeyemi suggests that the volunteers would have joined without them.
      - text: 'salutary'
        mistake: |-
          Salutary means beneficial. More recruits would be a good thing, but “nonetheless” introduces a doubt about whether the breakfasts deserve any of the credit.
    rationale: |-
      Adeyemi thinks that close-knit towns produce both the breakfasts and the volunteers, and that they would have plenty of volunteers anyway. The pattern is real, but the breakfasts’ effect only seems to be. Spurious means not what it appears to be, or false.
      Several words can express doubt. Pin down the exact doubt: here it concerns cause, not luck or duration.

  - id: wic-072
    difficulty: easy
    topic: picaresque heroes
    passage: |-
      The hero of a picaresque novel is typically a penniless wanderer who survives by tricking others. Such a character quickly learns to spot the easiest targets. Vain people, for instance, are especially ______ to flattery: a few admiring words are often enough to win the hero a meal and a bed for the night.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'resistant'
        mistake: |-
          Resistant means able to withstand something. People who could withstand flattery would be difficult targets, and the text is describing the easiest ones.
      - text: 'susceptible'
        correct: true
      - text: 'indifferent'
        mistake: |-
          Indifferent means not caring. Someone who didn’t care about praise would hardly hand over a meal and a bed in return for it.
      - text: 'hostile'
        mistake: |-
          Hostile means unfriendly or opposed. Victims might turn hostile on discovering the trick, but their response to the admiring words is generous.
    rationale: |-
      Vain people are offered as an example of “the easiest targets,” and a few admiring words get them to give the hero food and shelter. They are easily influenced by flattery, or susceptible to it.
      “For instance” tells you that a sentence illustrates the one before it, so carry that earlier idea into the blank.

  - id: wic-073
    difficulty: easy
    topic: 'fiction: retired judge learns swimming'
    passage: |-
      The following text is from a short story.
      Judge Eastman, newly retired, clung to the side of the pool while his teenage instructor explained the breaststroke for the third time. In thirty years on the bench, he had been able to <u>follow</u> the most tangled legal arguments. Now a simple speech about knees and elbows left him completely confused.
    stem: |-
      As used in the text, what does the word “follow” most nearly mean?
    choices:
      - text: 'Understand'
        correct: true
      - text: 'Chase'
        mistake: |-
          You can follow, or chase, another swimmer across a pool, but the judge was following arguments, something he did with his mind.
      - text: 'Imitate'
        mistake: |-
          A beginner may follow an instructor by copying her movements. The sentence, however, is about the courtroom, where the judge listened to arguments instead of copying them.
      - text: 'Replace'
        mistake: |-
          One person can follow another in a job by taking it over. The judge has retired, but nothing suggests that he took the place of arguments.
    rationale: |-
      The text contrasts the past with the present. The judge once could follow tangled arguments, but now a simple explanation leaves him “completely confused.” Following is thus the opposite of being confused: it means understanding.
      A nearby opposite can reveal a word’s meaning just as well as a synonym can.

  - id: wic-074
    difficulty: medium
    topic: Deir el-Medina workers
    passage: |-
      The artisans of Deir el-Medina carved and painted Egypt’s royal tombs expressly to make their rulers’ names last forever. The preservation of their own daily affairs was largely ______. They jotted laundry lists, complaints, and excuses for missing work on flakes of limestone and then threw the flakes away, leaving historians an unusually full record of ordinary life.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'inadvertent'
        correct: true
      - text: 'methodical'
        mistake: |-
          Methodical means carried out in an orderly, planned way. Lists may sound orderly, but people who throw their notes away aren’t following a plan to preserve them.
      - text: 'futile'
        mistake: |-
          Futile means producing no result. Discarding the flakes might seem to doom them, yet they survived and gave historians an unusually full record.
      - text: 'ceremonial'
        mistake: |-
          Ceremonial means done as a formal ritual. That suits the royal tombs, whereas laundry lists and excuses belong to the most informal side of life.
    rationale: |-
      The rulers’ names were preserved “expressly,” or on purpose. The details of the workers’ days survived in notes that they threw away, so they preserved those details without meaning to. Inadvertent means unintentional.
      When two sentences set parallel cases side by side, find the word in the first that the blank is meant to balance.

  - id: wic-075
    difficulty: hard
    topic: Clark’s nutcracker seed caches
    passage: |-
      A Clark’s nutcracker buries far more pine seeds than it retrieves, so the theft of a few caches by rodents might be supposed to cost the bird nothing. But the surplus is its insurance against an unusually long winter, and losses that prove ______ in most years cannot be counted on to remain so in all.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'innocuous'
        correct: true
      - text: 'deleterious'
        mistake: |-
          Deleterious means harmful, which is what the losses become in a long winter. The blank describes them in most years, when the bird has seeds to spare.
      - text: 'inexorable'
        mistake: |-
          Inexorable means impossible to stop. Theft may be hard to prevent, but the text asks whether it hurts the bird, and a surplus has no bearing on preventing it.
      - text: 'propitious'
        mistake: |-
          Propitious means favorable. It has the right reassuring tone but goes too far: at best the thefts cost the bird nothing, and they never help it.
    rationale: |-
      In an ordinary year the bird has extra seeds, so theft costs it nothing. In a long winter it needs those extras. The losses are therefore innocuous, or harmless, in most years but may not “remain so” in all.
      Although “But” turns the passage toward danger, the blank sits in the part that restates the earlier idea. Locate the blank within the contrast before choosing its tone.
