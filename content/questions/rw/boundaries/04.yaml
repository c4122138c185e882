subskill: Boundaries
questions:
  - id: bnd-076
    difficulty: medium
    topic: charity matching gifts
    passage: |-
      Economist Rahel Bekele sent two versions of a fundraising letter to a food bank’s supporters. The version promising that a sponsor would match every gift drew more ______ the amount that the typical donor gave after reading it was no higher than usual.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'responses, but'
        correct: true
      - text: 'responses,'
        mistake: |-
          “The amount” may look like the start of an added description, but it has its own verb, “was.” A comma alone can’t connect two complete statements.
      - text: 'responses'
        mistake: |-
          Without a mark or a joining word, the statement about responses runs directly into a second full statement about the size of the gifts.
      - text: 'responses but,'
        mistake: |-
          The joining word is right, but the comma is on the wrong side. It belongs at the end of the first clause, ahead of “but.”
    rationale: |-
      Strip each half to its core: “the version drew more responses” and “the amount was no higher.” Each has a subject and a main verb, so each could be a sentence. A comma followed by “but” joins them and shows the contrast.
      Look well past the blank for a second main verb before you choose.
  - id: bnd-077
    difficulty: easy
    topic: Garamantian tunnels
    passage: |-
      About two thousand years ago, the Garamantes grew wheat, grapes, and figs in the middle of the Sahara. Their foggaras (gently sloping tunnels dug to reach underground ______ kept the fields green in a region where rain almost never fell.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'water,'
        mistake: |-
          The definition of “foggaras” opens with a parenthesis. A comma can’t close it, so the reader is left waiting for the aside to end.
      - text: 'water),'
        mistake: |-
          The parenthesis is closed properly, but the added comma splits the subject, “their foggaras,” from the verb “kept.”
      - text: 'water)'
        correct: true
      - text: 'water'
        mistake: |-
          With no closing mark, the sentence’s main verb, “kept,” is trapped inside the parenthesis that opened before “gently.”
    rationale: |-
      A parenthesis opens before “gently” to explain what foggaras are. That explanation ends at “water,” so the closing parenthesis goes there. Nothing else is needed, because the main sentence reads “their foggaras kept the fields green.”
      Cover the words in parentheses and punctuate what is left as you normally would.
  - id: bnd-078
    difficulty: hard
    topic: Katherine Dunham's technique
    passage: |-
      Audiences in the 1940s often regarded the dances Katherine Dunham staged as spontaneous outpourings of feeling. Movement so seemingly effortless was anything but ______ drawing on both ballet and her fieldwork in Haiti, the technique that made it possible demanded that dancers spend years learning to move hips, ribs, and shoulders independently.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'unstudied; however,'
        mistake: |-
          This familiar pattern sets the years of training against the claim that the movement was “anything but unstudied.” Those ideas agree; the contrast is with what audiences believed.
      - text: 'unstudied, however;'
        correct: true
      - text: 'unstudied, however,'
        mistake: |-
          “Drawing on” seems to continue the first clause, but it introduces a second one, “the technique demanded.” Commas alone leave the two clauses spliced together.
      - text: 'unstudied however;'
        mistake: |-
          The semicolon is in the right spot, but “however” is a comment added to its clause and must be separated from “unstudied” by a comma.
    rationale: |-
      “Anything but unstudied” means carefully studied. That contradicts the audiences’ impression in the first sentence, so “however” belongs to this clause. What follows, with the core “the technique demanded,” is a new main clause that supports the point, so the semicolon comes after “however.”
      Locate the two ideas that actually clash, and keep “however” with the second of them.
  - id: bnd-079
    difficulty: easy
    topic: shear-thickening fluids
    passage: |-
      A mixture of cornstarch and water pours like cream but turns firm when it is struck. Hoping to put this odd behavior to use, materials ______ is designing kneepads filled with a similar fluid. The pads bend freely during a skater’s ride and stiffen during a fall.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'scientist Timur Rakhimov'
        correct: true
      - text: 'scientist, Timur Rakhimov,'
        mistake: |-
          Paired commas mean that the name could be removed. Try it: “materials scientist is designing kneepads” doesn’t work, so the name is essential.
      - text: 'scientist, Timur Rakhimov'
        mistake: |-
          “Materials scientist” acts as a title here, like “Doctor” or “Coach.” A title isn’t separated from the name that directly follows it.
      - text: 'scientist Timur Rakhimov,'
        mistake: |-
          The title and name are correctly joined, but the comma after them cuts the subject off from its verb, “is designing.”
    rationale: |-
      “Materials scientist” is a job title placed right before a name, and together they form the subject of “is designing.” No comma belongs between the title and the name or between the subject and the verb.
      If the sentence falls apart when you delete a name, don’t put commas around that name.
  - id: bnd-080
    difficulty: medium
    topic: daylight saving time costs
    passage: |-
      Daylight saving time is often promoted as a way to conserve electricity, since longer evenings reduce the need for lamps. In hot regions, though, the policy can carry a cost that its early supporters had no reason to ______ people who come home while the sun is still high run their air conditioners longer.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'anticipate:'
        correct: true
      - text: 'anticipate,'
        mistake: |-
          A comma could introduce a short phrase naming the cost. But “people” has a main verb, “run,” so this would splice two complete clauses.
      - text: 'anticipate'
        mistake: |-
          “Anticipate people” reads smoothly for a moment, but the thing not anticipated is “a cost.” “People” begins a new clause, which needs to be marked off.
      - text: 'anticipate that'
        mistake: |-
          “Anticipate that” is a common pairing, but this verb already has an object, the “cost” mentioned earlier. It can’t take a whole clause as a second one.
    rationale: |-
      “The policy can carry a cost that its early supporters had no reason to anticipate” is complete, and it makes you ask what the cost is. The next clause, “people run their air conditioners longer,” gives the answer. A colon links a complete statement to its explanation.
      What follows a colon can be a full clause; it doesn’t have to be a list.
  - id: bnd-081
    difficulty: hard
    topic: Calvino's cities
    passage: |-
      In Italo Calvino’s *Invisible Cities*, Marco Polo describes fifty-five fantastical places to Kublai Khan. The one city the emperor, having listened until dawn, complains his guest has told him nothing ______ the traveler replies, implicit in every description he has given.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'about, Venice is,'
        mistake: |-
          This reads “Venice” as the subject of “is.” That strands the real subject, “the one city,” with no verb. The name only renames that subject and needs a closing comma.
      - text: 'about, Venice, is,'
        correct: true
      - text: 'about: Venice is,'
        mistake: |-
          What follows the colon is a full sentence, but what precedes it isn’t. “Complains” and “has told” both belong to a clause describing “the one city,” which has no verb.
      - text: 'about, Venice, is'
        mistake: |-
          The name is set off correctly, and “Venice is the traveler” may slip past the eye. But “the traveler replies” is an interruption whose closing comma needs an opening partner.
    rationale: |-
      The core is “The one city…is implicit in every description.” The words from “the emperor” through “about” identify that city, with “that” left out. Two separate interruptions follow: “Venice,” which renames the city, and “the traveler replies,” which tells who is speaking. Each needs its own pair of commas, leaving “is” between them.
      Crowded commas aren’t wrong if you can name a job for each.
  - id: bnd-082
    difficulty: easy
    topic: Braille's adoption
    passage: |-
      Louis Braille’s system of raised dots took decades to win acceptance. Three milestones in its history were 1829, when Braille published the ______ 1854, when France officially adopted it; and 1932, when a standard version was agreed on for English-speaking countries.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'system,'
        mistake: |-
          Commas already appear inside each item, and the list’s later break is a semicolon. The first break has to use the same mark.
      - text: 'system:'
        mistake: |-
          A colon would suggest that 1854 explains the publication of the system. It is simply the next milestone in a list that has already begun.
      - text: 'system'
        mistake: |-
          With nothing after “system,” the first milestone runs into the second, and 1854 seems to be part of what Braille published.
      - text: 'system;'
        correct: true
    rationale: |-
      The sentence lists three years, each followed by a comma and a description. Since the items contain commas, semicolons separate them. You can see one before “and 1932,” so another belongs before “1854.”
      When the blank falls inside a list, find the divider that is already printed and match it.
  - id: bnd-083
    difficulty: hard
    topic: whale-fall communities
    passage: |-
      A whale carcass on the deep seafloor can feed other organisms for decades. So rich in oil are the bones that the sharks and hagfish, having stripped away the flesh, leave ______ bacteria breaking down the oil release enough sulfide to sustain entire beds of mussels and clams.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'behind, that'
        mistake: |-
          The earlier commas may prompt another, but they already form a pair around “having stripped away the flesh.” No comma should divide “so rich” from the “that” completing it.
      - text: 'behind that,'
        mistake: |-
          This treats “that” as the end of a phrase. It actually opens the result clause and can’t be cut off from that clause’s subject, “bacteria.”
      - text: 'behind; that'
        mistake: |-
          The first part seems complete if you take the earlier “that” as finishing “so rich.” But the words after the semicolon would be a dependent clause standing alone.
      - text: 'behind that'
        correct: true
    rationale: |-
      There are two “that” clauses. The first tells which bones are meant: the ones that sharks and hagfish leave behind. The second completes “so rich.” In ordinary order, the sentence says, “The bones are so rich in oil that bacteria release enough sulfide.” That pattern takes no punctuation.
      When a sentence is inverted, put it back in normal order before judging the marks.
  - id: bnd-084
    difficulty: medium
    topic: lyrebird mimicry
    passage: |-
      Australia’s superb lyrebird builds much of its song from borrowed sounds. In a single performance, a male may reproduce the cackle that kookaburras use to claim ______ and the screech of a passing cockatoo, switching so quickly that several birds seem to be present.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'territory; the sharp crack of a whipbird’s call,'
        mistake: |-
          The long first item may seem to need a semicolon, but a list can’t mix dividers. These items have no commas inside them, so commas should separate all three.
      - text: 'territory, the sharp crack of a whipbird’s call,'
        correct: true
      - text: 'territory: the sharp crack of a whipbird’s call,'
        mistake: |-
          A colon would present the whipbird and cockatoo sounds as explanations of the kookaburra’s cackle. All three are equal items in one list.
      - text: 'territory, the sharp crack, of a whipbird’s call'
        mistake: |-
          The second comma arrives too early. It separates “the sharp crack” from the phrase that tells which crack is meant, breaking one item in two.
    rationale: |-
      The male reproduces three things: “the cackle,” “the sharp crack,” and “the screech.” Each comes with a description, but none contains a comma, so ordinary commas separate them. One goes after “territory” and one after “call.”
      To sort out a wordy list, find the main noun of each item and keep its description attached.
  - id: bnd-085
    difficulty: hard
    topic: Kongo royal letters
    passage: |-
      Much of what is known about sixteenth-century Kongo comes from its own rulers. The letters that Afonso I sent to Lisbon, some of them requests for teachers and physicians, others protests against Portuguese traders who, he charged, were enslaving his ______ a monarch who addressed Portugal’s king as an equal.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'subjects reveal'
        mistake: |-
          The commas around “he charged” close only that small interruption. The larger one, which begins at “some of them,” is still open and needs its own closing comma.
      - text: 'subjects, revealing'
        mistake: |-
          This sounds smooth, but it leaves “the letters” without a main verb. “Requests” and “protests” are nouns here, and “sent” belongs to the “that” clause.
      - text: 'subjects; they reveal'
        mistake: |-
          A semicolon needs a full sentence before it. If you read “protests” as a verb you may think there is one, but it is a noun, parallel to “requests.”
      - text: 'subjects, reveal'
        correct: true
    rationale: |-
      The core is “the letters reveal a monarch.” Everything from “some of them” through “subjects” is one long aside sorting the letters into requests and protests, with a smaller aside, “he charged,” tucked inside. A comma opened the long aside, so a comma must close it before the main verb.
      Confirm that the subject has received its verb before you accept an “-ing” word or a semicolon.
  - id: bnd-086
    difficulty: easy
    topic: fact-check timing
    passage: |-
      In an experiment, psychologist Lucía Urbina showed volunteers a series of false headlines. Some volunteers saw a correction before each ______ others saw the same correction afterward. A week later, those in the second group were better at remembering which claims were untrue.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'headline'
        mistake: |-
          “Others saw” starts a new clause with its own subject and verb. Placing it right after “headline” with no break creates a run-on.
      - text: 'headline and,'
        mistake: |-
          A comma after “and” separates that word from the clause it introduces. When two clauses are joined this way, the comma comes first.
      - text: 'headline, and,'
        mistake: |-
          The first comma is useful, but the second has no job. Nothing interrupts the sentence between “and” and the subject “others.”
      - text: 'headline, and'
        correct: true
    rationale: |-
      “Some volunteers saw a correction before each headline” is a complete thought, and so is “others saw the same correction afterward.” To combine two complete thoughts, use a comma and then a joining word such as “and.”
      Remember the order: first clause, comma, conjunction, second clause. No extra comma follows the conjunction.
  - id: bnd-087
    difficulty: medium
    topic: Borges's imaginary books
    passage: |-
      Jorge Luis Borges liked to review books that did not exist. Because he surrounded his inventions with convincing scholarly details (publishers, dates, and even the opinions of real ______ some of his early readers went looking for the volumes he described.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'critics)'
        mistake: |-
          The parenthesis ends the list, but it can’t also do the comma’s job. The long opening “because” clause still needs to be set off from the main clause.
      - text: 'critics,)'
        mistake: |-
          Both marks are needed, but not in this order. The comma belongs to the surrounding sentence, so it goes outside the parentheses.
      - text: 'critics),'
        correct: true
      - text: 'critics);'
        mistake: |-
          Everything before the blank begins with “because,” so it can’t stand alone. A semicolon would require an independent clause on that side.
    rationale: |-
      Two things end at the blank. The list of details ends, which calls for a closing parenthesis. The introductory clause beginning with “because” also ends, which calls for a comma before “some of his early readers.”
      Any mark that the sentence would need without the aside goes right after the closing parenthesis.
  - id: bnd-088
    difficulty: hard
    topic: lightning sprites
    passage: |-
      Sprites, red flashes that flicker high above thunderstorms, were not caught on camera until 1989. Pilots had described them for decades, but scientists could not say whether the flashes were as real as the witnesses insisted they ______ from every one of those accounts, however detailed, was an image that others could examine.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'were missing'
        mistake: |-
          “They were missing from” sounds like a unit, but the witnesses insisted that the flashes were real. This reading also leaves “was an image” attached to nothing.
      - text: 'were, missing'
        mistake: |-
          “Missing” seems to add a detail about the flashes, but it opens a new main clause whose subject is “an image.” A comma can’t join that clause to the previous one.
      - text: 'were: missing,'
        mistake: |-
          A strong break is needed here, but the added comma separates “missing” from “from every one of those accounts,” the phrase that completes its meaning.
      - text: 'were. Missing'
        correct: true
    rationale: |-
      The first statement ends at “were,” short for “were real.” What follows is a complete sentence in reverse order. Turn it around and it reads, “An image that others could examine was missing from every one of those accounts.” A period properly separates the two.
      If a verb late in the sentence seems to lack a subject, check whether the subject comes after it.
  - id: bnd-089
    difficulty: medium
    topic: Yap stone money
    passage: |-
      On the Pacific island of Yap, limestone disks called rai have long served as a form of money. Given that the largest of the disks, which were quarried in Palau and ferried across hundreds of kilometers of ocean, weigh several ______ often stay in place even when their ownership changes.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'tons, they'
        correct: true
      - text: 'tons; they'
        mistake: |-
          “The largest of the disks weigh several tons” could be a sentence, but “given that” in front makes it dependent. A semicolon can’t follow it.
      - text: 'tons, so they'
        mistake: |-
          The weight does explain why the disks stay put, but “given that” already signals the reason. Adding “so” leaves no clause to serve as the main one.
      - text: 'tons and'
        mistake: |-
          “Weigh several tons and often stay” sounds fine alone. It pulls both verbs into the “given that” clause, however, making the entire sentence a fragment.
    rationale: |-
      “Given that” works like “because,” so everything through “tons” is a dependent clause. The sentence still needs a main clause, and “they often stay in place” supplies it. A comma connects the two.
      After a long interruption, glance back at the first words of the sentence to recall what kind of clause you are in.
  - id: bnd-090
    difficulty: easy
    topic: Scythian burial mounds
    passage: |-
      Cloth and leather usually rot within a few years of being buried. In the Altai Mountains, water seeped into some Scythian burial mounds and froze ______ the saddles, carpets, and clothing inside survived for more than two thousand years.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'solid, consequently,'
        mistake: |-
          “Consequently” isn’t a conjunction like “so.” With only commas around it, the two complete statements form a comma splice.
      - text: 'solid, consequently;'
        mistake: |-
          This attaches “consequently” to the freezing, as though the water froze because cloth usually rots. The real result is that the objects survived.
      - text: 'solid; consequently,'
        correct: true
      - text: 'solid consequently'
        mistake: |-
          One clause tells what the water did and another tells what happened to the objects. Without punctuation between them, they make a run-on.
    rationale: |-
      There are two complete clauses: water froze solid, and the objects survived. A semicolon separates them. The survival is the result of the freezing, so “consequently” starts the second clause and is followed by a comma.
      A word that means “as a result” belongs with the clause that states the result.
  - id: bnd-091
    difficulty: hard
    topic: asteroid Yarkovsky effect
    passage: |-
      Gravity is not the only force that steers asteroids. Complicating any forecast of where one of them will be decades from now is the Yarkovsky effect—a thrust so faint that the drift it produces as a rotating body, warmed unevenly by sunlight, sheds ______ years of precise observation to detect.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'heat—takes'
        mistake: |-
          “The Yarkovsky effect…takes years” makes a second dash tempting. But “the Yarkovsky effect” already has its verb, the earlier “is,” and this dash would leave “the drift” without one.
      - text: 'heat, takes'
        mistake: |-
          The commas around “warmed unevenly by sunlight” form a finished pair. A third would stand alone between the subject “the drift” and its verb, “takes.”
      - text: 'heat takes'
        correct: true
      - text: 'heat—it takes'
        mistake: |-
          A fresh clause sounds natural after so long a description. But it abandons the result clause partway: “so faint that the drift it produces” never receives a verb.
    rationale: |-
      The main clause is inverted and already complete at the dash: the Yarkovsky effect is complicating any forecast. So that dash needs no partner; it introduces a description running to the period. Within the description, “the drift it produces as a rotating body…sheds heat” is the subject of “takes,” and no mark separates them.
      Before adding a second dash, check whether the sentence was complete at the first.
  - id: bnd-092
    difficulty: easy
    topic: rogue waves
    passage: |-
      Sailors have told stories about giant, sudden waves for centuries, but proof was hard to find. The Draupner wave, a wall of water nearly 26 meters ______ was measured at a North Sea platform in 1995. It convinced scientists that rogue waves are real.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'tall'
        mistake: |-
          The description of the wave begins with a comma, so it also has to end with one. Otherwise it blends into the main sentence.
      - text: 'tall—'
        mistake: |-
          Dashes can surround a description, but only as a pair. This description opened with a comma after “wave,” and the two marks must match.
      - text: 'tall;'
        mistake: |-
          The words before this semicolon only name and describe the wave. They include no verb, so they can’t stand as a sentence.
      - text: 'tall,'
        correct: true
    rationale: |-
      “A wall of water nearly 26 meters tall” is extra information about the Draupner wave. Remove it and the sentence still works: “The Draupner wave was measured.” A comma comes before the phrase, so a comma must come after it.
      Extra information in the middle of a sentence needs the same mark on both sides.
  - id: bnd-093
    difficulty: medium
    topic: remote work mentoring
    passage: |-
      Sociologist Kwame Boateng tracked the advice that new programmers received at one software company. Whereas those who sat near experienced colleagues picked up tips throughout the day, often without having to ______ who worked from home received guidance mainly during scheduled meetings.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'ask those'
        mistake: |-
          “Ask those who worked from home” reads naturally at first, but it steals the subject of “received.” The sentence ends up with no main clause.
      - text: 'ask. Those'
        mistake: |-
          The second part could stand alone, but the first can’t. “Whereas” promises a comparison that has to be finished within the same sentence.
      - text: 'ask, those'
        correct: true
      - text: 'ask, but those'
        mistake: |-
          The two groups are being contrasted, and “whereas” has already said so. A dependent clause can’t be tied to its main clause with “but.”
    rationale: |-
      “Whereas” opens a dependent clause about programmers in the office, and that clause runs through “without having to ask.” The main clause is “those who worked from home received guidance.” A comma marks where one ends and the other starts.
      Use only one connecting word per contrast: either “whereas” or “but,” never both.
  - id: bnd-094
    difficulty: hard
    topic: steelpan origins
    passage: |-
      Trinidad’s steelpan emerged in the 1930s and 1940s from experiments with scrap metal. That the biscuit tins young musicians salvaged from factories, the paint cans they dented to vary the pitch, and the oil drums they eventually came to ______ the ancestors of a national instrument would have astonished the authorities of the day.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'prefer, would become'
        mistake: |-
          After two commas, a third feels natural. But those commas separate items in a list, and no comma belongs between the last item and the verb that follows.
      - text: 'prefer would become'
        correct: true
      - text: 'prefer would become:'
        mistake: |-
          A colon seems to build up to the outcome, but it needs a complete statement before it. Here it cuts “would become” off from the words that finish it.
      - text: 'prefer, which would become'
        mistake: |-
          “Which” makes the verb part of a side note on the oil drums. The three-item list then has no verb, so the opening “that” clause is never completed.
    rationale: |-
      The opening “that” means “the fact that.” Inside its clause is a three-part subject: the tins, the cans, and the drums. Their verb is “would become,” and the whole fact “would have astonished the authorities.” Nothing should stand between the final item and its verb.
      Commas go between the items of a list. They don’t close a list the way they close an aside.
  - id: bnd-095
    difficulty: easy
    topic: Angkor reservoirs
    passage: |-
      The medieval city of Angkor, in present-day Cambodia, stored monsoon rain in enormous reservoirs. The largest of them is about eight kilometers ______ it is so big that it can easily be seen in photographs taken from space.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'long; in fact,'
        correct: true
      - text: 'long, in fact,'
        mistake: |-
          Commas can surround “in fact” within a single clause. Here it falls between two complete clauses, which need a stronger mark to separate them.
      - text: 'long in fact,'
        mistake: |-
          This leaves just one comma between the statement about length and the statement beginning “it is so big.” That is a comma splice.
      - text: 'long, in fact'
        mistake: |-
          “In fact” adds emphasis but can’t join sentences as “and” does. The comma before it is too weak to hold the two clauses together.
    rationale: |-
      “The largest of them is about eight kilometers long” is a full sentence. So is “it is so big that it can easily be seen.” A semicolon goes between them, and “in fact,” which introduces the second, takes a comma after it.
      Test both sides of a transition. If each can stand alone, commas aren’t enough.
  - id: bnd-096
    difficulty: hard
    topic: comb jelly cilia
    passage: |-
      A comb jelly swims by beating rows of paddles made of cilia. It is to the way those paddles scatter light, not (as aquarium visitors often assume) to the bluish glow that many species, when disturbed, are known to ______ the animal owes the rainbows that ripple along its sides.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'produce that'
        mistake: |-
          A comma before “that” usually looks wrong. But the contrast beginning “not” opened with a comma after “light,” and it must close before the main sentence resumes.
      - text: 'produce, that'
        correct: true
      - text: 'produce;'
        mistake: |-
          Each side has a subject and a verb, but neither is finished. “It is to the way” needs its “that” clause, and “owes the rainbows” needs its “to” phrase.
      - text: 'produce, which'
        mistake: |-
          A comma plus “which” seems to add a comment on the glow. That leaves “it is to the way” unfinished and never says what the animal owes its rainbows to.
    rationale: |-
      The frame is “It is to the way those paddles scatter light that the animal owes the rainbows,” an emphatic version of “the animal owes the rainbows to the way those paddles scatter light.” Everything from “not” through “produce” interrupts it. That interruption opens with a comma, so one must close it before “that.”
      Cross off the inner asides first, then see which opening mark still lacks a partner.
  - id: bnd-097
    difficulty: medium
    topic: Guna molas
    passage: |-
      Guna women in Panama make molas by layering colored fabrics and cutting through them to form designs. Common subjects include mazelike patterns, which may derive from body painting; local animals, such as turtles and ______ like advertisements and product labels, from the world beyond Guna territory.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'parrots; and images,'
        correct: true
      - text: 'parrots, and images,'
        mistake: |-
          A comma before the last item works in a simple list. This list has commas within its items and has already used a semicolon to divide them.
      - text: 'parrots and images;'
        mistake: |-
          This places the divider too late. It makes “images” an example of local animals and leaves the final item with no noun of its own.
      - text: 'parrots; and images'
        mistake: |-
          The semicolon is right, but the comma after “labels” closes an aside. That aside, “like advertisements and product labels,” needs an opening comma as well.
    rationale: |-
      The three subjects are patterns, animals, and images. A semicolon follows the first item, so another must follow the second, which ends at “parrots.” Within the third, “like advertisements and product labels” is an aside that needs commas on both ends.
      In a list like this, semicolons work between the items while commas work inside them.
  - id: bnd-098
    difficulty: hard
    topic: atmospheric rivers
    passage: |-
      The bands of water vapor known as atmospheric rivers both fill California’s reservoirs and flood its towns. A single such storm, nudged by shifting winds, may stall over any of a dozen ______ will receive the heaviest rain, in some cases a month’s worth in a day, often remains uncertain until the storm is nearly ashore.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'watersheds, which'
        mistake: |-
          “Watersheds, which will receive the heaviest rain” sounds like an ordinary description. But then “often remains uncertain” has no subject. This “which” begins a new main clause, and a comma can’t attach it.
      - text: 'watersheds that'
        mistake: |-
          “That” ties the rain to the watersheds and reads well for a while. It leaves the final verb, “remains,” with no subject and no conjunction linking it to “may stall.”
      - text: 'watersheds; which'
        correct: true
      - text: 'watersheds, and one'
        mistake: |-
          A comma and “and” can join clauses, but “one” is used up as the subject of “will receive.” The later words “often remains uncertain” are left connected to nothing.
    rationale: |-
      Start from the last main verb and ask what “often remains uncertain.” The answer is “which will receive the heaviest rain,” where “which” means “which watershed.” That embedded question is the subject of a second independent clause, so a semicolon separates it from the complete statement about the storm.
      “Which” doesn’t always describe the noun before it. If “which one” fits, it may be opening a subject.
  - id: bnd-099
    difficulty: easy
    topic: apprenticeship returns
    passage: |-
      Economist Anika Sengupta studied the earnings of young electricians in one city. She found that those who had completed an ______ program combining paid work with classes) earned more at age thirty than those who had trained only in school.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'apprenticeship, a'
        mistake: |-
          A comma can introduce a definition, but this one ends with a parenthesis after “classes.” The opening mark has to be a parenthesis too.
      - text: 'apprenticeship—a'
        mistake: |-
          A dash here would need a second dash after “classes.” The sentence has a closing parenthesis there, which would be left without a partner.
      - text: 'apprenticeship, (a'
        mistake: |-
          The parenthesis alone is enough to set off the definition. The extra comma ends up separating the subject “those who had completed an apprenticeship” from its verb, “earned.”
      - text: 'apprenticeship (a'
        correct: true
    rationale: |-
      Read ahead and you find a closing parenthesis after “classes.” It needs an opening partner at the start of the definition, “a program combining paid work with classes.” No other mark is required before it.
      Parentheses always come in pairs, so scan the entire sentence for one that is unmatched.
  - id: bnd-100
    difficulty: medium
    topic: transatlantic telegraph cable
    passage: |-
      The first transatlantic telegraph cable failed within weeks of its completion in 1858. Engineers spent the following years improving the insulation and the copper ______ the cable that the steamship *Great Eastern* laid between Ireland and Newfoundland in 1866 proved far more durable.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'core,'
        mistake: |-
          This makes “the cable” look like one more thing that engineers improved. It is really the subject of “proved,” so the lone comma splices two sentences.
      - text: 'core, and'
        correct: true
      - text: 'core of'
        mistake: |-
          “The copper core of the cable” sounds natural until you reach “proved.” With “the cable” absorbed into the first clause, that verb has no subject.
      - text: 'core and,'
        mistake: |-
          Nothing parenthetical follows “and,” so a comma there only separates the conjunction from its clause. The pause belongs after “core.”
    rationale: |-
      The first clause says that engineers improved the insulation and the core. The second has the subject “the cable” and, much later, the verb “proved.” Two independent clauses can be joined with a comma plus “and.”
      A noun right after the blank may be starting a new clause. Keep reading to see whether a verb is waiting for it.
