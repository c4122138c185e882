subskill: Text Structure and Purpose
questions:
  - id: tsp-026
    difficulty: hard
    topic: Chilean nitrate boom
    passage: |-
      For decades after 1880, nitrate exports filled Chile’s treasury without securing the country’s lasting prosperity. One school of historians attributes this outcome to the industry’s character as an enclave: remote and substantially foreign owned, it supposedly sent its profits abroad while leaving the wider economy untouched. <u>The desert in which the mining camps stood yielded next to nothing that their tens of thousands of inhabitants could eat, wear, or burn.</u> Flour, boots, and coal arrived by the shipload, often from central and southern Chile, whose producers expanded accordingly. Whatever kept the boom from fulfilling its promise, a want of connections seems an unlikely culprit.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It concedes a point in favor of the historians’ explanation before the text turns to unrelated evidence that weighs more heavily against that explanation.'
        mistake: |-
          A barren desert sounds like support for the enclave idea. But the shipments aren’t unrelated evidence: they happened because the desert was barren, so this sentence begins the rebuttal.
      - text: 'It describes a condition whose consequences lead the text to doubt that the industry failed to bring the country enduring economic benefits.'
        mistake: |-
          This aims the doubt at the wrong claim. The first and last sentences both accept that the boom fell short; the author questions only the historians’ reason why.
      - text: 'It notes a circumstance that may seem consistent with the historians’ explanation but whose effects the text treats as grounds for questioning that explanation.'
        correct: true
      - text: 'It identifies a disadvantage of the industry’s location that the text proposes in place of foreign ownership as the reason for a disappointing outcome.'
        mistake: |-
          The location does sound like a handicap, but the author proposes no replacement cause. “Whatever kept the boom from fulfilling its promise” leaves that question open.
    rationale: |-
      Read alone, the underlined sentence makes the camps sound cut off, just as the historians claim. The next sentence shows what the barrenness caused: the camps bought supplies from the rest of Chile. That undercuts the idea of an “untouched” economy, though the author still agrees that the boom disappointed.
      Judge a sentence by the use the author makes of it afterward.

  - id: tsp-027
    difficulty: easy
    topic: 'poem: field left fallow'
    passage: |-
      The following text is from a poem. A fallow field is one left unplanted for a season.
      > The neighbors, driving by, suppose
      > We’ve let the north field go to waste:
      > No barley there in tidy rows,
      > Just clover, spreading without haste.
      > But underneath, the worms and rain
      > Are putting back what harvests took,
      > And next year’s heavy heads of grain
      > Begin where no one thinks to look.
      > So let it lie the summer through;
      > To rest is what it has to do.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To express regret that a once-productive field has been neglected'
        mistake: |-
          Neglect is what the neighbors “suppose.” The speaker disagrees with them and, far from feeling sorry, says to “let it lie.”
      - text: 'To suggest that a seemingly idle field is being renewed'
        correct: true
      - text: 'To describe the labor of bringing in a field’s barley crop'
        mistake: |-
          Barley and harvests are both mentioned, but nothing is being gathered. The field has no barley in it this year.
      - text: 'To credit the neighbors with good advice about a field'
        mistake: |-
          The neighbors only drive past and form a mistaken impression. They offer no advice, and the speaker never thanks or praises them.
    rationale: |-
      The first four lines show how the field looks to passersby: wasted. After “But,” the speaker reveals that worms and rain are “putting back what harvests took,” preparing next year’s grain. The field only appears to be doing nothing.
      When a poem opens with other people’s opinion, look for the speaker’s own view after the turn.

  - id: tsp-028
    difficulty: medium
    topic: bogong moth journeys
    passage: |-
      Each spring, bogong moths fly as far as 1,000 kilometers from their breeding grounds to cool caves in the Australian Alps. They pass the summer there, then return to the lowlands to lay eggs and die. <u>By the time the next generation takes wing, no moth that has seen the caves is still alive.</u> Some migratory birds, such as cranes, acquire their routes by accompanying older members of the flock. Biologists investigating the moths have concentrated instead on the possibility of an inherited sense of direction, perhaps guided by the stars or by Earth’s magnetic field.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It states a fact indicating that one way of learning a route is unavailable to the moths.'
        correct: true
      - text: 'It emphasizes a cost of migration that helps account for a decline in the moths’ numbers.'
        mistake: |-
          The deaths may sound alarming, but they’re an ordinary part of the life cycle. The text never says that the moth population is shrinking.
      - text: 'It introduces a trait that the moths are then shown to share with certain migratory birds.'
        mistake: |-
          Cranes do come next, but as a contrast. Young cranes travel with their elders, while young moths have no living elders to follow.
      - text: 'It raises a difficulty for the idea that the moths inherit their sense of direction.'
        mistake: |-
          Inheriting a trait doesn’t require meeting your parents. The lack of living guides makes an inborn sense of direction more likely, which is why biologists study it.
    rationale: |-
      The underlined sentence says that every experienced moth is dead before the young ones set out. The next sentence shows why that matters: cranes learn their routes from elders, and moths can’t. That is why biologists look “instead” at inheritance.
      If a fact seems pointless at first, ask which possibility it eliminates.

  - id: tsp-029
    difficulty: hard
    topic: liquid crystal phases
    passage: |-
      To call a liquid crystal “partly melted” is to imply that order is a single quantity, which heat depletes by degrees. But molecules can be orderly in their positions or in their orientations, and the one kind of order can vanish while the other persists. When certain compounds of rod-shaped molecules are warmed, they pass from a solid to a smectic phase, in which the rods remain aligned but wander within layers; then to a nematic phase, in which the layers are gone but the alignment survives; and only afterward to an ordinary liquid. The nematic phase, then, is not so much halfway to disorder as wholly disordered in one respect and still ordered in another.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It questions a familiar label, distinguishes two kinds of substances to which the label is applied, and then traces changes showing that it suits only one of them.'
        mistake: |-
          The text does question a label and make a distinction, but between two kinds of order. Smectic and nematic are phases of the same compounds, and neither rescues the label.
      - text: 'It exposes an assumption behind a description, draws a distinction that the assumption overlooks, and then uses a progression to support a different description.'
        correct: true
      - text: 'It states a principle about the effect of heat, qualifies the principle by noting an exception, and then recounts a sequence that shows the principle generally holding.'
        mistake: |-
          Three stages of warming can look like order fading by degrees. Yet the author never endorses that principle; the stages show different kinds of order disappearing separately.
      - text: 'It disputes a characterization, defines two properties that the characterization confuses, and then follows a process in which the loss of one gives rise to the other.'
        mistake: |-
          The first two steps are close. But alignment isn’t created when the layers disappear: it was already there and merely “survives.”
    rationale: |-
      The opening uncovers what “partly melted” takes for granted: that order is one thing. The second sentence splits order into two kinds, position and orientation. The warming sequence shows one kind outlasting the other, which justifies the new description at the end.
      With abstract choices, translate every noun back into the passage. “Two kinds” of what? “Gives rise to” what?

  - id: tsp-030
    difficulty: easy
    topic: fare-free transit
    passage: |-
      When a city stops charging bus fares, riders save money, but that isn’t the only benefit. Passengers no longer line up to pay, so they can board through any door and buses spend less time at each stop. Drivers are spared arguments with people who lack the correct change. The transit agency, for its part, can stop buying and repairing fare machines. And because a free ride is an appealing one, buses that once ran half empty often carry more people.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To compare the costs of two methods of collecting bus fares'
        mistake: |-
          Fare machines and correct change come up, but only as troubles that disappear. The text is about collecting no fares at all.
      - text: 'To describe several advantages of making bus service free'
        correct: true
      - text: 'To explain why some city buses often run behind schedule'
        mistake: |-
          Time spent at stops is one detail in one sentence. This leaves out the points about drivers, machines, and the number of riders.
      - text: 'To warn that ending fares may make buses too crowded'
        mistake: |-
          The last sentence does say that more people ride, but it presents fuller buses as good news, since they used to run half empty.
    rationale: |-
      The first sentence announces that saving money “isn’t the only benefit” of ending fares. Each later sentence adds another: quicker stops, fewer arguments, no machines to maintain, and more riders.
      A main purpose has to cover the whole text, so check that your answer fits every sentence and not just one of them.

  - id: tsp-031
    difficulty: hard
    topic: Portuguese azulejos
    passage: |-
      The painters of Portugal’s eighteenth-century azulejos, or glazed tiles, routinely took their compositions from imported engravings, and a scholar who locates the source of a given panel may feel that little remains to be said about it. Yet an engraving is a thing to be held in the hand, whereas a tiled scene might have to climb a staircase or part around a door. Meeting such demands meant spreading crowds apart, inventing stretches of landscape, and adjusting figures for a viewer in motion. Identifying the print is thus indispensable after all, though as a beginning: only with the model in view can one see how much the painter had to supply.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It describes a scholarly procedure, points out differences between two art forms, and then concludes that those differences make the procedure too unreliable to be informative.'
        mistake: |-
          “Yet” leads you to expect that source hunting will be rejected. The last sentence does the opposite, calling the identification of the print “indispensable.”
      - text: 'It reports a belief that certain artists borrowed their designs, presents practical reasons to doubt that they did so, and then calls for a closer study of the evidence.'
        mistake: |-
          The borrowing is stated as fact and never doubted. Staircases and doors explain why painters altered the designs they took, not why they couldn’t have taken them.
      - text: 'It notes a common artistic practice, details the difficulties that the practice created, and then reaffirms the judgment that the resulting works are explained by their sources.'
        mistake: |-
          “After all” can sound like a return to the scholar’s opinion. But the scholar treats the source as the whole story, while the author treats it “as a beginning.”
      - text: 'It presents a conclusion that a kind of discovery might invite, raises considerations that the conclusion neglects, and then assigns such discoveries a different significance.'
        correct: true
    rationale: |-
      Finding a panel’s source invites the conclusion that “little remains to be said.” The middle shows what that ignores: fitting a small print to a building took invention. The ending keeps the discovery but changes its job, from closing the discussion to revealing the painter’s contribution.
      An author can reject someone’s conclusion while still valuing that person’s method, so track the two separately.

  - id: tsp-032
    difficulty: medium
    topic: hurricane forecast cones
    passage: |-
      On a hurricane forecast map, a cone spreads outward from the storm’s current position. Its widening shape suggests a storm swelling as it travels, and residents just beyond its edge may conclude that they are safe. The cone, however, says nothing about a hurricane’s size. It marks the probable path of the storm’s center, and it widens because predictions for five days ahead are less certain than predictions for tomorrow. Even when the center stays well within the cone, damaging wind and rain can extend far outside it.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To clarify what a forecasting graphic does and does not represent'
        correct: true
      - text: 'To explain why forecasts of a hurricane’s path lose accuracy over time'
        mistake: |-
          The text mentions that distant predictions are less certain, but it never explains why. That detail serves only to account for the cone’s shape.
      - text: 'To argue that a forecasting graphic should be replaced with a clearer one'
        mistake: |-
          Since the cone confuses people, a redesign might seem the natural next step. The author never proposes one, and simply explains how to read the existing map.
      - text: 'To show that forecasters tend to underestimate the size of hurricanes'
        mistake: |-
          Damage outside the cone might look like a forecasting error. But the cone isn’t an estimate of size, so the error belongs to those who misread it.
    rationale: |-
      The text begins with what people take the cone to mean, a growing storm with safe ground outside it. It then sets them straight: the cone shows only where the center will probably go.
      Notice the difference between correcting a misunderstanding and demanding a change. Without a word like “should,” be wary of a choice that has the author arguing for one.

  - id: tsp-033
    difficulty: hard
    topic: 'fiction: understudy’s opening night'
    passage: |-
      The following text is from a short story. Ines, an understudy, is replacing the celebrated Madame Keller on opening night.
      For six weeks Ines had sat in the dark cataloging the woman’s faults, and she had resolved that, should her chance come, the audience would at last be shown the part as it was written. Above all there would be no pause before the word “home,” that cheap little hitch of the breath. Now the line was upon her. <u>She heard a silence open in the theater, precisely two beats long, and waited with some irritation for it to end.</u> Then she said “home.” In the third row someone sighed, and Ines, who would have given much to despise him, felt her heart leap.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It shows Ines deliberately setting aside her own interpretation in order to win the audience’s approval.'
        mistake: |-
          She does make the pause and enjoy the response, but nothing is deliberate. She “heard” the silence and “waited” for it to end, as if she had no say.
      - text: 'It conveys Ines’s impatience with an audience that is slow to respond to her departure from Madame Keller’s manner.'
        mistake: |-
          The silence comes before she says “home,” so it is her own pause, not a delayed reaction. She hasn’t departed from Madame Keller’s manner at all.
      - text: 'It marks the moment when Ines comes to appreciate the artistry of a technique that she had dismissed as a fault.'
        mistake: |-
          In this sentence Ines feels irritation, not appreciation. Her pleasure arrives only later, with the sigh, and even then she wishes she could feel scorn.
      - text: 'It depicts Ines reproducing a mannerism that she had scorned as though someone else were responsible for it.'
        correct: true
    rationale: |-
      Ines has sworn not to pause before “home.” Then a two-beat silence occurs, and only afterward does she say the word. So the silence is hers: she has copied Madame Keller. Yet she hears it and waits it out like a spectator, just as she did for six weeks.
      In fiction, work out what actually happens, then compare it with how the character experiences it.

  - id: tsp-034
    difficulty: easy
    topic: oak mast years
    passage: |-
      In most years, the oaks in a forest produce a modest number of acorns, and squirrels, deer, and jays eat nearly all of them. Every few years, though, the trees produce an enormous crop all at once, an event known as a mast year. <u>This flood of acorns helps the oaks because the animals cannot possibly eat so many.</u> Plenty of acorns are left on the ground or forgotten in hiding places, and by spring some have sprouted into young trees.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It identifies the weather conditions that lead to a mast year.'
        mistake: |-
          “Flood” here just means a huge quantity. The sentence is about what a mast year accomplishes, and weather isn’t discussed anywhere.
      - text: 'It describes a problem that mast years create for forest animals.'
        mistake: |-
          The animals can’t finish the acorns, but having extra food does them no harm in this text. The sentence focuses on what the trees gain.
      - text: 'It questions whether mast years are as rare as they seem.'
        mistake: |-
          How often mast years occur is covered in the sentence before, and the author never expresses any doubt about it.
      - text: 'It explains how the trees benefit from having mast years.'
        correct: true
    rationale: |-
      The sentence before the underlined one tells you what a mast year is. The underlined sentence then says that it “helps the oaks because” the animals can’t eat everything, and the text ends with the leftover acorns sprouting.
      Words such as “helps” and “because” often reveal a sentence’s job: here, explaining a benefit.

  - id: tsp-035
    difficulty: medium
    topic: Thule migration
    passage: |-
      Why did the Thule, ancestors of today’s Inuit, leave Alaska and spread across the Arctic to Greenland? According to one account, they followed bowhead whales as a warm period opened the seas around 1000 CE. Revised radiocarbon dates, however, place the migration about two centuries later and suggest that it took only a few generations, a pace more typical of travelers with a destination than of hunters gradually extending their range. Some archaeologists therefore suspect that the Thule were seeking iron, which could be had in Greenland from both meteorites and Norse settlers.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It poses a question, offers one answer, and then presents evidence that has led some scholars toward another.'
        correct: true
      - text: 'It poses a question, outlines two possible answers, and then cites evidence that appears to conflict with both.'
        mistake: |-
          There are two answers, whales and iron, but the dates come between them and trouble only the first. They are the reason for proposing the second.
      - text: 'It describes a migration, explains how the migration was dated, and then questions the dating method’s reliability.'
        mistake: |-
          “Revised” dates may hint at earlier errors, but the text relies on the new dates. It neither explains radiocarbon dating nor casts doubt on it.
      - text: 'It identifies a group’s original reason for migrating and then recounts how that reason changed along the way.'
        mistake: |-
          Whales and iron are rival explanations offered by modern scholars. What changed was the archaeologists’ thinking, not the goal of the Thule during their journey.
    rationale: |-
      Label the four sentences: a question, the whale explanation, new dates that fit it poorly, and the iron explanation. “Therefore” shows that the dates are what moved some archaeologists to the second idea.
      Order matters in structure questions. A choice can name all the right ingredients and still arrange them in a way that the text doesn’t.

  - id: tsp-036
    difficulty: hard
    topic: Lygia Clark’s hinged sculptures
    passage: |-
      Because Lygia Clark’s *Bichos* (“Critters”), begun around 1960, consist of hinged metal plates meant to be rearranged by hand, they are regularly celebrated for transferring authority from artist to spectator. The celebration is easiest to sustain in museums where the originals may no longer be touched. Anyone who handles a replica finds that lifting one plate topples another, that the hinges refuse most of the shapes one has in mind, and that the object settles into postures nobody intended. Clark did relinquish control over how a *Bicho* would look at any given moment. It does not follow that what she gave up passed intact to the person holding it.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To contend that museums’ restrictions on handling the *Bichos* deprive spectators of the authority that the works would otherwise give them'
        mistake: |-
          Museums do forbid touching, but the author says that this protects an illusion. People who get to handle the works discover that they lack that authority anyway.
      - text: 'To dispute the notion that Clark gave up control of the *Bichos* by showing that their hinges ensure the arrangements she intended'
        mistake: |-
          The hinges limit the handler, but that doesn’t put the artist in charge. Clark “did relinquish control,” and the objects take postures that “nobody intended.”
      - text: 'To qualify a common interpretation of the *Bichos* by suggesting that it overlooks the part the objects play in determining their own forms'
        correct: true
      - text: 'To suggest that mechanical shortcomings kept the *Bichos* from offering the kind of experience that Clark had hoped they would provide'
        mistake: |-
          Toppling plates can sound like defects, but the text never calls them failures or says that Clark wanted obedient objects. It faults the admirers’ account of the works.
    rationale: |-
      The usual view has two parts: the artist gives up control, and the spectator receives it. The author accepts the first and doubts the second, because the sculpture itself refuses some shapes and “settles into” others. Some of the control stays with the object.
      When a writer grants half of a claim and resists the rest, the purpose is to qualify it.

  - id: tsp-037
    difficulty: medium
    topic: tooth enamel structure
    passage: |-
      Tooth enamel is made almost entirely of a mineral about as brittle as glass, and unlike bone, it contains no living cells to repair it. Still, it commonly withstands decades of chewing. Under a microscope, the mineral turns out to be bundled into rods that weave across one another, with traces of protein between them. A crack that starts at the surface must keep changing direction to get past these rods, losing energy at each turn. Enamel does crack, in short, and often; the cracks just seldom get very far.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It compares two materials in the body and then explains why one of them heals more slowly.'
        mistake: |-
          Bone appears in one brief comparison and is then dropped. Enamel also doesn’t heal slowly: it has no cells to repair it.
      - text: 'It notes a material’s durability and then details the structure that keeps cracks from forming in it.'
        mistake: |-
          This is close until its final words. The last sentence says that enamel cracks often; the rods stop cracks from spreading, not from forming.
      - text: 'It identifies a weakness in a material and then traces how that weakness leads to its failure.'
        mistake: |-
          The text opens with brittleness and ends with cracks, but its point is that enamel lasts for decades in spite of them.
      - text: 'It presents a seeming inconsistency about a material and then describes a feature that accounts for it.'
        correct: true
    rationale: |-
      The first two sentences don’t seem to fit together: enamel is brittle and can’t be repaired, yet it lasts for decades. The rest solves that puzzle with the woven rods, which drain a crack’s energy before it travels far.
      Read each choice to its last word, since a nearly perfect summary can go wrong at the very end.

  - id: tsp-038
    difficulty: easy
    topic: Shibam tower houses
    passage: |-
      The town of Shibam, in Yemen, is famous for its centuries-old tower houses, some of which rise seven stories or more. The towers are built of sun-dried mud bricks, which are inexpensive and keep rooms cool in the desert heat. <u>Mud brick, however, softens and wears away when it is exposed to rain.</u> For this reason, residents regularly spread fresh mud over the outer walls and coat the roofs with a protective lime plaster. Thanks to their care, hundreds of the towers are still standing.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It introduces a problem that the residents’ upkeep addresses.'
        correct: true
      - text: 'It gives a reason that the residents chose to build with mud.'
        mistake: |-
          The reasons for using mud, its low cost and coolness, come in the previous sentence. Wearing away in rain is a drawback.
      - text: 'It explains why the residents have abandoned many towers.'
        mistake: |-
          Rain damage could drive people out, but the text reports nothing like that. It says that residents look after the towers and that hundreds still stand.
      - text: 'It describes a step in the residents’ method of making bricks.'
        mistake: |-
          Softening mud may sound like part of brickmaking. Here it is damage that rain does to bricks already built into the houses.
    rationale: |-
      “However” turns from the advantages of mud brick to a weakness: rain wears it away. The next sentence begins “For this reason” and tells how residents protect their walls and roofs. So the underlined sentence supplies the problem that their work solves.
      The opening words of the following sentence are often your best clue to function.

  - id: tsp-039
    difficulty: hard
    topic: 'poem: mother’s handwriting'
    passage: |-
      The following text is from a poem.
      > At twelve I had it perfect: the tall *M*,
      > the *t* crossed like a door shut on a draft.
      > *Please excuse Anna.* All one dreaded year
      > I sat out swimming, marveling that a woman
      > so sharp could live so near to so much art.
      > Now twice the bank has sent her own checks back
      > as being insufficiently like her.
      > Today she slides the birthday cards across,
      > the pen on top, and, studying the yard:
      > “Not quite so proud an *M*, this time. The school
      > remarked on it. I said I’d hurt my wrist.”
      > I bend above the first of them, and feel,
      > some forty years delayed, the water close.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To depict a moment when an appeal for help obliges the speaker to ascribe to another’s indulgence what she had credited to her own skill'
        correct: true
      - text: 'To recount how a deception that the speaker had long concealed comes to light and is pardoned now that it can be put to another’s use'
        mistake: |-
          The forgery is useful now, but the mother is neither discovering nor newly forgiving it. She knew when the school asked, forty years ago, and covered for her daughter then.
      - text: 'To convey the speaker’s remorse on learning that an imitation she once took pride in has caused the original to be regarded with suspicion'
        mistake: |-
          The bank does reject the real signature, but “now,” decades later, when the mother’s hand has grown unsteady. Nothing connects those checks with the notes sent to school.
      - text: 'To portray the speaker’s recognition that an infirmity she had attributed to another’s age in fact dates from an injury long kept from her'
        mistake: |-
          This takes the hurt wrist as fact. “I said” marks it as a story that the mother told the school to explain why the forged writing looked wrong.
    rationale: |-
      As a child, the speaker forged excuse notes and thought her “art” was perfect. Now her aging mother needs cards signed and mentions that the school had noticed the *M*. So the forgery was flawed, and it worked only because her mother lied to protect her. That discovery overwhelms the speaker like the water she avoided.
      When a remark arrives late in a poem, reread the opening in its light.

  - id: tsp-040
    difficulty: easy
    topic: hotel towel reuse
    passage: |-
      Hotels can save water when guests use their towels more than once. To learn what encourages this habit, psychologist Amira Hamdan placed one of two signs in each room of a seaside inn. One sign explained that washing fewer towels lowers the inn’s costs. The other had a small hook attached and read, “Hang your towel here to keep it.” After three months, Hamdan found that guests who saw the second sign had reused their towels far more often than the other guests had.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To estimate how much water hotels use in washing their towels'
        mistake: |-
          Saving water is the background for the experiment, but the text gives no amounts and never tries to calculate any.
      - text: 'To criticize hotel guests for ignoring signs in their rooms'
        mistake: |-
          One sign worked less well than the other, but the author reports this neutrally. No one is blamed, and many guests did respond.
      - text: 'To summarize a study of ways to get hotel guests to reuse towels'
        correct: true
      - text: 'To recommend that hotels tell guests about the cost of laundry'
        mistake: |-
          One sign did mention the inn’s costs, but it was the less effective of the two. The author also only reports the result and gives no advice.
    rationale: |-
      The text tells you what Hamdan wanted to learn, how she tested it with two signs, and which sign led to more towel reuse. A goal, a method, and a result add up to the summary of a study.
      When you see that pattern, pick the choice that names the question the researcher was asking.

  - id: tsp-041
    difficulty: medium
    topic: Bandung Conference
    passage: |-
      In April 1955, delegates from twenty-nine Asian and African countries, many of them newly independent, met in Bandung, Indonesia. Measured by its formal results, the conference was modest: it created no permanent organization, and a follow-up meeting planned for 1965 never took place. But formal results may be the wrong yardstick. For a week, the world’s press watched leaders of former colonies debate global affairs with no European power presiding. That spectacle encouraged independence movements elsewhere and made it harder for powerful states to presume to speak on those countries’ behalf.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It introduces an event, lists the goals of its organizers, and then explains why those goals went largely unmet.'
        mistake: |-
          The text mentions things that the conference didn’t produce, but it never lists the organizers’ goals or explains a failure. Its second half describes a success.
      - text: 'It introduces an event, notes that the press initially dismissed it, and then shows how later historians came to admire it.'
        mistake: |-
          There is a shift from a low estimate to a high one, but both come from the author. The press only “watched,” and no historians appear.
      - text: 'It introduces an event, assesses it by one standard, and then argues for its importance by a different standard.'
        correct: true
      - text: 'It introduces an event, describes its limited results, and then contrasts it with a more influential later gathering.'
        mistake: |-
          The later meeting “never took place.” The influential week described in the final sentences is the 1955 conference itself, viewed another way.
    rationale: |-
      After identifying the conference, the author measures it “by its formal results” and finds it modest. The hinge is “the wrong yardstick”: from there on, the conference is judged by its effect as a public spectacle, and it looks important.
      Find the sentence where a text changes direction, and ask exactly what changes. Here it is the measure of success.

  - id: tsp-042
    difficulty: hard
    topic: 'fiction: barber’s changing neighborhood'
    passage: |-
      The following text is from a short story.
      For twenty years nothing but want of money had stood between Mr. Bishara and a modern barbershop. Then the new people came. The fishmonger, studying them, went over to candles, and the locksmith to wine; and the new people, who deplored this, discovered in Mr. Bishara’s cracked chairs a man of principle, and sent their friends. By spring he could have afforded anything in the catalog he kept under the towels. <u>When a gale brought down his tin sign, he had a man out from the city, at twice the price of an electric one, to paint him another and put the rust back on.</u> “You’re the only one who hasn’t given in to us,” a customer told him warmly. Mr. Bishara asked him to keep his head still.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It suggests that the newcomers’ admiration has taught Mr. Bishara to cherish the very features he had once hoped to replace.'
        mistake: |-
          Paying extra for rust can look like affection. But he still keeps the catalog hidden under the towels, and he dodges the compliment. His own taste hasn’t changed.
      - text: 'It shows what Mr. Bishara is now prepared to spend in order to withstand the influence to which his neighbors have yielded.'
        mistake: |-
          This is the customer’s view, and the story treats it as a joke. The newcomers want rust, so by supplying it Mr. Bishara is yielding to them too.
      - text: 'It discloses that the shabbiness that first attracted the newcomers to Mr. Bishara’s shop had been contrived for that purpose.'
        mistake: |-
          The new sign is a fake, but it comes after his success. The shabbiness that first drew the newcomers was real, the result of twenty years without money.
      - text: 'It indicates that Mr. Bishara’s shop has come to stay the same for much the same reason that his neighbors’ shops have changed.'
        correct: true
    rationale: |-
      The neighbors changed their shops to please the newcomers. Mr. Bishara’s shop stayed old at first because he was poor, and the newcomers mistook that for principle. Now he can afford to modernize, yet he buys fake rust, because oldness is what these customers pay for. He has “given in” just as his neighbors did.
      One behavior can have different causes at different points in a story, so track the motive.

  - id: tsp-043
    difficulty: easy
    topic: wombat burrows
    passage: |-
      Wombats are stocky Australian mammals that dig large burrows with their strong claws. The tunnels stay cool on hot days and offer protection from predators and fires. Wombats aren’t the only animals to take advantage of these shelters. <u>Cameras placed at burrow entrances have recorded lizards, echidnas, and small birds going in and out.</u> Because the burrows are useful to so many species, ecologists think that protecting wombats may help other wildlife as well.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It lists the predators that wombats avoid by hiding in burrows.'
        mistake: |-
          Predators are mentioned earlier, but the animals in this list aren’t hunting wombats. They are visitors that also use the shelters.
      - text: 'It provides evidence that other animals use wombats’ burrows.'
        correct: true
      - text: 'It explains how wombats decide where to dig their burrows.'
        mistake: |-
          The sentence tells where cameras were placed, not where wombats choose to dig. The text never discusses how a site is selected.
      - text: 'It suggests that cameras may disturb wombats in their burrows.'
        mistake: |-
          The cameras are simply the source of the information. Nothing in the sentence indicates that they bother wombats or any other animal.
    rationale: |-
      Just before the underlined sentence, the author claims that wombats “aren’t the only animals” to use the shelters. The underlined sentence backs that up with camera recordings of lizards, echidnas, and birds entering and leaving.
      A specific observation that comes right after a general claim is usually there to support that claim.

  - id: tsp-044
    difficulty: hard
    topic: Martín Chambi’s photographs
    passage: |-
      Peruvian photographer Martín Chambi made portraits both of Cusco’s landowning families and of Indigenous villagers, and admirers readily find in them proof of where his sympathies lay: the landowners’ rigidity is his indictment, the villagers’ stillness his tribute. Yet a large camera loaded with glass plates exacted immobility of everyone, and it is doubtful that a viewer shown only the postures could say which was the rigidity and which the stillness. That Chambi, himself of Quechua origin, wished to see Andean people honored is hardly in question; he said as much. Indeed, one wonders whether the portraits would testify to it so eloquently before anyone who had not been told.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It reports an inference, questions a distinction on which the inference rests, and then suggests that its conclusion has shaped the perception of its evidence.'
        correct: true
      - text: 'It reports an inference, attributes a difference on which the inference rests to a technical constraint, and then supplies firmer grounds for the same conclusion.'
        mistake: |-
          Chambi’s words are firmer grounds, but the camera explains no difference. It held “everyone” still, which is the author’s reason for doubting that the two groups’ postures differ at all.
      - text: 'It reports an inference, objects that the evidence for it is ambiguous, and then concedes that an artist’s testimony shows that evidence to have been read correctly.'
        mistake: |-
          The author concedes what Chambi felt, not that the poses show it. “Indeed” sounds like agreement but introduces the suspicion that admirers see what they were told to expect.
      - text: 'It reports an inference, disputes a contrast on which the inference rests, and then suggests that an artist’s statements have been construed to fit his works.'
        mistake: |-
          This runs the influence backward. What Chambi said is “hardly in question”; it is the portraits that are being read to fit his known views.
    rationale: |-
      Admirers infer Chambi’s sympathies from a contrast between “rigidity” and “stillness.” The author doubts that those postures really differ. The ending accepts that Chambi had such sympathies but wonders whether anyone would see them in the portraits without being told first. In other words, admirers begin with the conclusion and then find it in the pictures.
      A claim can be true even though the argument for it runs in a circle.

  - id: tsp-045
    difficulty: medium
    topic: metal-organic frameworks
    passage: |-
      Charcoal and other traditional porous materials trap gases in cavities of assorted shapes and sizes, over which manufacturers have limited control. A metal-organic framework, by contrast, is assembled from metal hubs joined by carbon-based struts in a repeating pattern. Choose longer struts, and the pores widen; attach a particular chemical group to the struts, and the pores cling to carbon dioxide or to water vapor. Although many frameworks remain costly to produce, chemists prize them because they can begin with the molecule they want to capture and build a material to suit it.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To weigh whether a class of materials is worth its high production cost'
        mistake: |-
          Cost gets a single clause beginning with “Although,” and the author moves straight past it. Acknowledging a drawback isn’t the same as weighing it.
      - text: 'To describe how chemists modified a traditional material to capture more gas'
        mistake: |-
          Charcoal is there only for contrast. Frameworks are built from hubs and struts; they aren’t an improved version of charcoal or another older material.
      - text: 'To show that a class of materials traps some gases better than it traps others'
        mistake: |-
          Carbon dioxide and water vapor are examples of targets that a chemist might pick. The text doesn’t rank gases; it says that frameworks can suit different ones.
      - text: 'To explain how the makeup of a class of materials lets them be customized'
        correct: true
    rationale: |-
      The text contrasts materials whose pores are hard to control with frameworks built from hubs and struts. It shows that changing the struts changes the pores, and it ends with the payoff: chemists can “build a material to suit” a molecule.
      Look for the idea that links the beginning, middle, and end. In this text, that idea is control over design.

  - id: tsp-046
    difficulty: hard
    topic: Hadza camp sharing
    passage: |-
      Among Hadza foragers in Tanzania, meat from a large animal is distributed throughout the camp. Some anthropologists interpret the practice as insurance: a hunter gives today so that he will receive when his luck fails. Others, noting that persistently unsuccessful hunters are fed too, maintain that the giver’s real return is prestige. <u>A reputation for generosity, of course, may be precisely what brings a person help during an illness years later.</u> If so, tallies showing that gifts of meat go unrepaid in meat would settle less than the second group supposes, since they would count only one of the currencies in which a debt can be honored.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It specifies an advantage of prestige in order to strengthen the second group’s case against the first group’s interpretation.'
        mistake: |-
          The sentence does name an advantage of prestige, and “of course” sounds like agreement. But the author uses it to say that the second group’s evidence settles less than supposed.
      - text: 'It raises the possibility that the reward emphasized by the second group is a means to the kind of benefit emphasized by the first.'
        correct: true
      - text: 'It proposes a reason that some hunters are persistently unsuccessful, thereby accounting for an observation made by the second group.'
        mistake: |-
          Illness could make someone a poor hunter, but the person who falls ill here is the generous giver, years later. The sentence concerns his eventual reward.
      - text: 'It suggests that the records on which the second group relies have probably undercounted the meat that givers eventually receive.'
        mistake: |-
          The author does find the tallies incomplete, but not because they miss any meat. They miss repayment in other “currencies,” such as help during an illness.
    rationale: |-
      One group says that sharing buys security; the other says that it buys prestige. The underlined sentence links them: prestige might be what gets you help in bad times, which is itself a form of insurance. That is why unrepaid meat wouldn’t disprove the first view.
      After two rival theories, a new sentence may connect them instead of simply backing one.

  - id: tsp-047
    difficulty: easy
    topic: Çatalhöyük houses
    passage: |-
      Çatalhöyük, a settlement built about 9,000 years ago in what is now Turkey, had an unusual layout: it had almost no streets. Its mud-brick houses were packed so tightly that their walls touched. How, then, did people get around? They walked across the flat rooftops, which served as the town’s paths and gathering places. To go indoors, a resident climbed down a ladder through an opening in the roof, the same opening that let out smoke from the oven below.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It describes a settlement’s founding and then explains why its residents left.'
        mistake: |-
          The text gives the settlement’s age, but it tells no story of its founding and never mentions people moving away.
      - text: 'It notes an odd feature of a settlement and then explains how residents lived with it.'
        correct: true
      - text: 'It presents a theory about a settlement and then gives evidence against that theory.'
        mistake: |-
          The question in the middle may sound like a challenge, but the author answers it right away. The lack of streets is never disputed.
      - text: 'It describes one ancient settlement and then compares it with a modern town.'
        mistake: |-
          “What is now Turkey” only tells you the location, and “the town” refers to Çatalhöyük itself. No second place is described.
    rationale: |-
      The first two sentences describe something unusual: a town with almost no streets. The question “How, then, did people get around?” opens the second part, which explains that residents walked on the roofs and entered their homes by ladder.
      A question in the middle of a text often marks the spot where its two parts meet.

  - id: tsp-048
    difficulty: medium
    topic: anole toe pads
    passage: |-
      Anole lizards in cities often have larger adhesive toe pads than forest anoles of the same species, a useful trait on glass and painted walls. The difference might be inherited, or pads might simply grow larger in lizards that climb smooth surfaces when young. Measuring wild adults cannot distinguish these possibilities. Biologist Rafael Villalobos therefore plans to hatch eggs from both populations and raise all the young in identical enclosures. If the city lizards’ offspring still develop larger pads, their surroundings while growing up are unlikely to be the cause.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To report evidence that a difference between two lizard populations is inherited'
        mistake: |-
          The last sentence describes a result that would point to inheritance, but it begins with “If.” Villalobos only “plans” the experiment, so no such evidence exists yet.
      - text: 'To explain how a physical trait helps lizards move through urban surroundings'
        mistake: |-
          The usefulness of large pads gets one phrase. The remaining sentences concern where the trait comes from, not how it works.
      - text: 'To lay out the reasoning behind a proposed test of two explanations for a trait'
        correct: true
      - text: 'To question the accuracy of earlier measurements of a trait in wild lizards'
        mistake: |-
          The text says that measuring wild adults can’t reveal the cause of the difference. It accepts that the measurements are right and the difference is real.
    rationale: |-
      The author gives two possible causes of larger toe pads, notes that measuring wild lizards can’t separate them, and describes an experiment that could. The final sentence tells how one outcome would be interpreted.
      Pay attention to words like “plans” and “if.” They show that a text is explaining a study’s logic and has no findings to report.

  - id: tsp-049
    difficulty: hard
    topic: 'poem: last bus home'
    passage: |-
      The following text is from a poem.
      > From the last bus, all kitchens look forgiven.
      > I ride past, pricing other people’s lamps,
      > and, where a detour turns us, pick the best:
      > gold, with a bowl, and someone’s lifted arm—
      > and know the bowl. I know what chipped it, too,
      > and what that arm and I left half unsaid.
      > Here I should learn that all the rest are paint,
      > each with its chip, were I let in to look.
      > No doubt. But who appointed nearness judge?
      > For years I’ve stood too close to see that room.
      > Tonight a passenger who owed it nothing,
      > with all the town to choose from, called it gold.
      > I ring the bell. I mean to hear him out.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'The speaker admires a scene, is reminded by it of the flaws in a more familiar one, and then takes comfort in supposing that such flaws are universal.'
        mistake: |-
          There is only one kitchen: the speaker knows the bowl because it is his. And he passes over the thought that every home has flaws with a brief “No doubt.”
      - text: 'The speaker admires a scene, realizes that it is a familiar one, and then resolves to seek the opinion of someone else who can view it impartially.'
        mistake: |-
          The “passenger” sounds like a second person, but the one who picked that kitchen and called it “gold” was the speaker himself, a moment before he recognized it.
      - text: 'The speaker admires a scene, recalls troubles that its appearance conceals, and then disputes the idea that other such scenes conceal troubles too.'
        mistake: |-
          “But” does signal resistance, though “No doubt” has just granted that other homes have their chips. He disputes only that the close view of a home is the authoritative one.
      - text: 'The speaker admires a scene, finds that he has private knowledge of it, and then declines to assume that this knowledge discredits his admiration.'
        correct: true
    rationale: |-
      The speaker picks the loveliest kitchen in town and then, having come by a detour, recognizes it as his own, quarrels and all. The expected lesson is that distant views deceive. He asks instead why “nearness” should be the judge. The unbiased “passenger” is himself a moment earlier, and he decides to take that first impression seriously.
      When a speaker says what he “should” learn, expect him to learn something else.

  - id: tsp-050
    difficulty: medium
    topic: open-source maintainers
    passage: |-
      Open-source software can be used and improved by anyone, so one might expect a program’s workforce to grow along with its popularity. Interviewing the volunteers who maintain forty widely used programs, sociologist Naledi Molefe heard a different story. New users brought questions, bug reports, and proposed changes, but few stayed to share the routine work. Even a helpful contribution had to be reviewed, usually by the same one or two people who had been there from the start. Several told Molefe that they had come to dread seeing their programs praised online.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To discuss research suggesting that the quality of open-source programs declines as more people contribute'
        mistake: |-
          Bug reports might suggest worsening software, but the text never evaluates quality. What suffers as users multiply is the volunteers who handle those reports.
      - text: 'To recommend that open-source programs limit the number of changes their users may propose'
        mistake: |-
          A limit might ease the workload, but that is your own solution. The author describes the problem and makes no recommendation about it.
      - text: 'To present research indicating that success can burden the people who look after open-source programs'
        correct: true
      - text: 'To explain why the founders of open-source programs are reluctant to accept help from newcomers'
        mistake: |-
          The same few people do the reviewing, but not because they turn helpers away. The text says that few newcomers stayed to share the work.
    rationale: |-
      The opening sets up an expectation, that popular programs gain more workers, and Molefe’s interviews tell “a different story.” Popularity brought more tasks for the same one or two volunteers, who even came to dread praise.
      State the finding in your own words before reading the choices, so that a plausible but unstated idea can’t draw you in.
