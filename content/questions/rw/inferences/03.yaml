subskill: Inferences
questions:
  - id: inf-051
    difficulty: easy
    topic: Johnston's Underground typeface
    passage: |-
      In the typeface that Edward Johnston designed for the London Underground, the lowercase *l* ends in a small curved tail, while the capital *I* is a plain vertical stroke. In many other typefaces, both letters are plain strokes. Sign designer Nora Whitlock argues that the more alike two letters look, the more often hurried readers will confuse them. She plans to flash random strings of letters on a screen and ask volunteers to report what they see. If Whitlock’s argument is correct, the volunteers should ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'confuse *l* and *I* about as often in Johnston’s typeface as in one that makes both letters plain strokes.'
        mistake: |-
          Equal confusion would mean that the tail makes no difference. Whitlock claims that letter shape does affect errors, so this result would count against her.
      - text: 'identify capital letters more accurately than lowercase letters in both kinds of typeface.'
        mistake: |-
          The text mentions one capital and one lowercase letter, but Whitlock’s argument concerns how alike two shapes are. She never says that capitals are easier to read.
      - text: 'take longer to recognize an *l* that has a curved tail than an *l* that is a plain stroke.'
        mistake: |-
          A tail adds detail, which might seem to slow a reader down. By Whitlock’s reasoning, though, a detail that sets a letter apart should help.
      - text: 'mistake *l* for *I* less often in Johnston’s typeface than in one whose *l* has no tail.'
        correct: true
    rationale: |-
      Whitlock’s rule is that similar shapes cause mix-ups. Johnston’s tail makes the lowercase *l* look less like the capital *I*, so readers should mix up those two letters less often in his typeface than in one where they look the same.
      To make a prediction, state the person’s rule in your own words and apply it to the case described.

  - id: inf-052
    difficulty: hard
    topic: Baumol's cost disease
    passage: |-
      The theory known as Baumol’s cost disease holds that productivity gains in industry raise wages throughout an economy, driving costs steeply upward for organizations, such as orchestras, that cannot economize on labor. Finding only modest cost growth in sixty years of ledgers supplied by a region’s currently active orchestras, economist Liis Saar judged the theory’s predictions exaggerated. Yet many of the region’s orchestras dissolved during those years. They had begun the period with balanced budgets, as the survivors had, and their income grew no more slowly; unlike the survivors, however, they ran ever-widening deficits. It is therefore likely that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'Saar’s judgment rests disproportionately on the orchestras whose histories conform least well to the theory.'
        correct: true
      - text: 'the orchestras in Saar’s study withstood the pressure that the theory describes by finding additional income.'
        mistake: |-
          Extra income is a natural way to survive rising costs. But income grew at least as fast at the dissolved orchestras, so it isn’t what distinguished the survivors.
      - text: 'the orchestras missing from Saar’s study dissolved for reasons that the theory is poorly suited to explain.'
        mistake: |-
          The word “deficits” may suggest shrinking audiences. With income keeping pace, however, those deficits must have come from climbing costs, which is just what the theory predicts.
      - text: 'Saar’s figures overstate the cost growth that was typical of the region’s orchestras during the period.'
        mistake: |-
          The sample is skewed, but in the other direction. The orchestras left out had faster-growing costs, so omitting them makes typical growth look lower than it was.
    rationale: |-
      A deficit widens when costs outrun income. The dissolved orchestras’ income kept up with the survivors’, so their costs must have risen faster. Steeply rising costs are what the theory predicts, which means that the orchestras best fitting it dropped out before Saar collected her ledgers.
      When a study includes only survivors, work out what eliminated the others. It may be the very thing being measured.

  - id: inf-053
    difficulty: easy
    topic: Makassan trepang voyages
    passage: |-
      For generations, crews from Makassar, in present-day Indonesia, sailed to northern Australia to gather and cook trepang, or sea cucumber. When a survey team found pieces of Makassan pottery near one remote beach, a team member suggested that they had simply washed ashore from a wrecked ship. Pottery that has been carried by waves has smooth, rounded edges. These pieces, however, had sharp edges, and they lay in the ashes of a stone fireplace well above the reach of the highest tides. This evidence suggests that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the ship that carried the pottery was wrecked during an unusually high tide.'
        mistake: |-
          This tries to rescue the shipwreck idea, but even the highest tides don’t reach the fireplace, and waves would have rounded the pottery’s edges.
      - text: 'the pottery was brought to the spot by people rather than by the sea.'
        correct: true
      - text: 'Makassan pottery was better able to resist waves than other pottery was.'
        mistake: |-
          Unusual toughness might explain sharp edges, but the text compares no kinds of pottery, and toughness wouldn’t explain how the pieces got into a fireplace.
      - text: 'Makassan crews visited this beach more often than they visited others nearby.'
        mistake: |-
          The find may point to a visit, but it can’t show how frequent visits were. The text gives no evidence from any other beach.
    rationale: |-
      If the pieces had washed ashore, they would be rounded and would lie where the water could reach. Instead they are sharp and sit in a fireplace above the tides. Both details rule out the sea, and the fireplace points to people.
      When a text offers an explanation and then says “however,” check whether the new facts match what that explanation requires.

  - id: inf-054
    difficulty: medium
    topic: Great Zimbabwe masonry
    passage: |-
      The granite walls of Great Zimbabwe, a medieval city in southern Africa, were built without mortar, some from blocks laid in level rows and others from blocks fitted together irregularly. Inspecting a dozen walls, an engineering student found fewer bulges in those with level rows and concluded that this technique produces more stable structures. Her field notes show that the level-rowed walls she inspected all stand on solid rock, whereas the irregular ones all stand on soil, which can settle and deform whatever is built on it. Her conclusion would therefore be better supported if she ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'obtained the same result from a larger sample of level-rowed walls on rock and irregular walls on soil.'
        mistake: |-
          More data usually sounds helpful, but this sample repeats the flaw. Technique and ground would still change together, so either could be responsible for the bulges.
      - text: 'found that irregular walls standing on rock have as few bulges as level-rowed walls on rock do.'
        mistake: |-
          This is the right kind of comparison with the wrong result. If both styles do equally well on rock, technique doesn’t seem to matter, which weakens her conclusion.
      - text: 'showed that the irregular walls bulge most in the places where the soil has settled most.'
        mistake: |-
          This would tie the bulges to the ground beneath the walls. It supports the rival explanation and says nothing in favor of laying blocks in level rows.
      - text: 'found that level-rowed walls standing on soil have fewer bulges than irregular walls on similar soil do.'
        correct: true
    rationale: |-
      The student’s two groups of walls differ in two ways: how the blocks are laid and what they stand on. Either difference could explain the bulges. To credit the technique, she needs to see level rows doing better when the ground is the same.
      If two possible causes vary together, a fair test holds one steady. Then check that the result points the way the claim needs.

  - id: inf-055
    difficulty: hard
    topic: tendon elastic recoil
    passage: |-
      Stretched at each landing, a hopping animal’s tendons recoil at takeoff, sparing its muscles work. Physiologist Mele Tuala found that on a level treadmill, wallabies with especially springy tendons expended 15 percent less energy per hop than otherwise similar wallabies did, and a commentator has assumed that the figure applies equally in steep country. Recoil, however, can only return energy already stored; the additional energy needed to gain height must come from muscle, at a cost that is unaffected by the tendons’ properties. Even supposing that tendons store and return just as much energy per hop on an ascent as on level ground, then, ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'especially springy tendons should save a climbing wallaby a smaller share of its energy expenditure than the commentator assumes.'
        correct: true
      - text: 'wallabies with especially springy tendons should expend about as much energy per hop on an ascent as other wallabies do.'
        mistake: |-
          Tendons don’t help with the added cost of climbing, but they still return as much energy as before. The saving on the rest of each hop remains.
      - text: 'the amount of energy that especially springy tendons save per hop should be smaller on an ascent than it was on the treadmill.'
        mistake: |-
          This confuses an amount with a percentage. The last sentence supposes that the energy returned per hop stays the same; what changes is the total it’s compared with.
      - text: 'Tuala’s figure probably overstates the advantage that especially springy tendons give wallabies traveling over level ground.'
        mistake: |-
          Level ground is what Tuala tested, and nothing challenges her measurement there. The doubt concerns only the commentator’s extension of the figure to slopes.
    rationale: |-
      Climbing adds the same cost for every wallaby, while the energy saved by springy tendons stays fixed. A fixed saving out of a larger total is a smaller percentage. Saving 15 units out of 100 is 15 percent, but saving 15 out of 200 is only half that.
      Before carrying a percentage into a new setting, ask whether the total behind it has changed.

  - id: inf-056
    difficulty: easy
    topic: cable bacteria
    passage: |-
      Cable bacteria form living threads that conduct electricity through underwater mud. Their activity can leave a thin, rust-colored crust at the mud’s surface, which is later buried as new layers settle on top of older ones. Cable bacteria were first noticed in a certain bay in 2018. Wondering how long they had lived there, a geologist pulled up a column of undisturbed mud from the bay’s floor. She identified several crusts made by the bacteria, one of them beneath a band of sand left by a flood in 1985. She can reasonably conclude that cable bacteria ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'were first carried into the bay by the flood of 1985.'
        mistake: |-
          A flood could move bacteria, but one crust lies under the flood’s sand. That crust had already formed by the time the sand arrived.
      - text: 'disappeared from the bay between 1985 and 2018.'
        mistake: |-
          The bacteria weren’t noticed until 2018, but going unnoticed isn’t the same as being absent. Nothing in the mud is said to show a gap.
      - text: 'were living in the bay before the flood of 1985.'
        correct: true
      - text: 'were more numerous in the bay in 1985 than in 2018.'
        mistake: |-
          A crust shows that the bacteria were present. The text gives no measure of how many there were in either year, so their numbers can’t be compared.
    rationale: |-
      The crusts form at the surface, and newer layers pile on top of older ones. A crust beneath the 1985 sand must therefore be older than that sand, so the bacteria that made it were in the bay before the flood.
      For questions about dates, sketch the layers or events in order, and choose only what that order proves.

  - id: inf-057
    difficulty: hard
    topic: Austen's free indirect style
    passage: |-
      In free indirect style, a narrator voices a character’s thoughts without attributing them. Literary scholar Irina Belova proposes to measure Jane Austen’s reliance on the technique with software that flags exclamations and broken syntax in narration, features that dependably signal a character’s agitated mind. But Austen also uses the technique for characters’ complacent assumptions, couching them in sentences so composed that readers take them for the narrator’s own pronouncements until events prove them false. Nor is there reason to think that the two uses occur in the same ratio from book to book. Should the software flag far more of one novel than of another, then, that result would ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'indicate that characters’ complacent assumptions occupy more of the second novel than of the first.'
        mistake: |-
          The second novel might contain more of the calm kind, but the software can’t tell us so. Having less of one use doesn’t imply having more of the other.
      - text: 'leave open the possibility that the second novel relies on free indirect style more than the first does.'
        correct: true
      - text: 'suggest that some of the narrator’s own pronouncements in the first novel had been credited to characters.'
        mistake: |-
          This reverses the likely error. The flagged features dependably mark a character’s mind; the danger is that characters’ calm thoughts will pass as the narrator’s.
      - text: 'reveal little about which of the novels more often voices characters’ agitation in free indirect style.'
        mistake: |-
          This takes the criticism too far. Agitated thought is the one use that the software is suited to detect, so the result would be informative about that.
    rationale: |-
      The software detects agitated thought but misses the calm kind, which looks like ordinary narration. Since the mix of the two can vary, a novel with few flags could be full of undetected free indirect style and might even have more of it overall.
      When a tool measures only part of something, its results can rank that part. They can’t rank the whole unless the part is a steady share of it.

  - id: inf-058
    difficulty: medium
    topic: network effects
    passage: |-
      A payment app tends to attract new users faster as its membership grows. This could be because each member gives friends someone to send money to, or because a large membership persuades shops to accept the app. Economist Kofi Quaye tracked one app in forty towns. In half of them, contracts with a rival company barred shops from accepting it, though residents could still use it to pay one another. Sign-ups accelerated as membership grew in the unrestricted towns but not in the others, even where membership was equally large. Quaye’s findings suggest that the app’s existing members ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'attract new users mainly by giving their friends more people to exchange money with.'
        mistake: |-
          Residents could pay one another in every town. If that were the main attraction, sign-ups would have accelerated in the restricted towns as well.
      - text: 'attract new users mainly by making the app worthwhile for businesses to adopt.'
        correct: true
      - text: 'tend to switch to the rival company when local shops are unable to accept the app.'
        mistake: |-
          Switching sounds plausible, but Quaye’s results concern new sign-ups. The text reports nothing about members leaving, and membership was equally large in some restricted towns.
      - text: 'send money to friends less often in towns where they can also use the app in shops.'
        mistake: |-
          This treats the app’s two uses as competitors. The study counted people joining the app, not how often members made either type of payment.
    rationale: |-
      There are two ways that members might draw in newcomers: through friends or through shops. The contracts blocked only the shop route, and where it was blocked, a growing membership no longer sped up sign-ups. So the effect seems to work through shops.
      If shutting off one pathway makes an effect disappear, that pathway was probably carrying the effect.

  - id: inf-059
    difficulty: hard
    topic: rogue planets
    passage: |-
      A rogue planet, which orbits no star, can be detected when its gravity briefly magnifies a background star’s light. Other things being equal, the magnification lasts longer the more massive the planet is and the more slowly it crosses our line of sight. From the durations of several such events, one team calculated the masses of the planets responsible, assuming that rogue planets travel at the same typical speed as stars. The team also maintains that these planets did not form in isolation but were flung from planetary systems. Simulations by Aram Petrosyan indicate that planets so ejected typically travel faster than stars. If the simulations are accurate, then ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the team’s account of the planets’ origin implies that the planets are less massive than the team calculated.'
        mistake: |-
          Greater speed and smaller mass both shorten an event, so they seem to go together. But the durations are already measured: a faster planet needs more mass to match them.
      - text: 'the team’s assumption about the planets’ speed implies that the events lasted longer than the team reported.'
        mistake: |-
          Slower planets do produce longer events, but the durations were observed, not derived from the assumption. Changing the assumed speed alters only the calculated masses.
      - text: 'the team’s account of the planets’ origin gives reason to think that its estimates of their masses are too low.'
        correct: true
      - text: 'the team’s estimates of the planets’ masses give reason to think that the planets are too heavy to have been ejected.'
        mistake: |-
          The team’s two positions are in tension, but not for this reason. The text sets no limit on how massive an ejected planet can be.
    rationale: |-
      If the planets were ejected, they are probably moving faster than the team assumed. Extra speed shortens an event, so to produce the durations actually observed, the planets must have extra mass. The team’s own origin story thus implies that its masses are underestimates.
      When an assumption changes, hold the measured quantity fixed and ask how the calculated quantity must move to compensate.

  - id: inf-060
    difficulty: easy
    topic: knot classification
    passage: |-
      Mathematicians classify two knotted loops as the same knot if one can be rearranged into the other without being cut. A teacher wondered whether handling real cords helps students recognize such matches. He gave cords to his morning class and only drawings to his afternoon class, and the morning class identified more matching knots. He later learned that most of the morning students had studied knots in a math club the year before, while none of the afternoon students had. It is therefore possible that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the afternoon class would have scored even lower if it had been given cords.'
        mistake: |-
          The new information raises doubt about whether cords helped. It gives no reason to go further and suppose that cords make the task harder.
      - text: 'the math club had taught its members about knots by using drawings instead of cords.'
        mistake: |-
          The club matters because it gave some students a head start. The text offers no hint about which materials the club used in its lessons.
      - text: 'the morning class did better because of its earlier experience and not because of the cords.'
        correct: true
      - text: 'the knots shown to the morning class were more complicated than those shown to the afternoon class.'
        mistake: |-
          Experienced students could handle harder knots, but nothing suggests they were given any. The teacher didn’t even know about their experience until afterward.
    rationale: |-
      The teacher meant for the classes to differ in just one way, cords or drawings. In fact, the class with cords had also studied knots before. That head start could explain its higher score even if the cords did nothing.
      When a text reveals a second difference between two groups, expect the conclusion to offer it as another possible cause of the result.

  - id: inf-061
    difficulty: medium
    topic: Chaco Canyon timber
    passage: |-
      The builders of Chaco Canyon’s great houses, in present-day New Mexico, carried timber from mountains more than 70 kilometers away. A timber’s source can be identified by matching its growth rings to those of trees in a particular forest, but the method requires a long series of rings. A student examining one roof therefore tested its thick beams and skipped its far more numerous thin poles. Nearly all the beams proved to be from the mountains. Given that trees large enough for beams were scarce near the canyon while trees suitable for poles were less so, the student’s results ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'probably understate how many of the roof’s thick beams were cut near the canyon.'
        mistake: |-
          The beams are the timbers that the student did test, so the results describe them well. The gap in the evidence concerns the poles.
      - text: 'indicate that the builders preferred mountain wood even when local wood would have served.'
        mistake: |-
          Large trees were scarce nearby, so the builders may have had no choice about beams. Only the untested poles could show what they did when local wood was available.
      - text: 'establish that most of the roof’s thin poles were cut from trees near the canyon.'
        mistake: |-
          The poles could well be local, but none of them was tested. Results from the beams can’t establish where a different group of timbers grew.
      - text: 'may exaggerate the share of the roof’s timbers that came from distant forests.'
        correct: true
    rationale: |-
      The student tested only thick beams, the very pieces that were hardest to find nearby. The poles, which make up most of the roof’s timbers, had a better chance of being local. So “nearly all from the mountains” may be too high a figure for the whole roof.
      If a method works on only some items, consider how the skipped items might differ.

  - id: inf-062
    difficulty: hard
    topic: Gordon Parks's photo essays
    passage: |-
      Photo essays like those Gordon Parks made for *Life* magazine guide viewers through both the sequence of the images and the accompanying captions. To separate these influences, Simone Alleyne assembled an essay about a farming family and showed it either in order or shuffled, with or without captions. Among viewers given no captions, those who saw the images in order judged the family considerably more resilient than did those who saw them shuffled. Viewers given captions, whichever arrangement they saw, judged the family just as the uncaptioned, shuffled group did. A colleague concluded from this last resemblance that the captions had no influence. Taken together, however, the results suggest that the captions ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'kept the sequence from conveying an impression that it would otherwise have conveyed.'
        correct: true
      - text: 'supplied viewers of the shuffled images with an impression that others drew from the sequence.'
        mistake: |-
          Captions did erase the gap between the arrangements, but not by lifting the shuffled group. Both captioned groups gave the lower rating, so the impression of resilience was lost.
      - text: 'made the family seem less resilient regardless of how the images were arranged.'
        mistake: |-
          Both captioned groups gave the lower rating, but shuffled images earned that rating without captions too. Captions lowered judgments only when the images were in order.
      - text: 'influenced viewers’ judgments chiefly when the images lacked a meaningful order.'
        mistake: |-
          You might expect captions to matter most for jumbled pictures. Yet with shuffled images, the captioned and uncaptioned groups agreed, so that is where captions changed nothing.
    rationale: |-
      List the four groups. In order without captions: high rating. Shuffled without captions: lower. Both captioned groups: that same lower rating. Adding captions changed nothing for shuffled images, but it removed the boost that the proper order gave. The captions therefore blocked the sequence’s effect.
      To see what one factor does, compare groups that differ in that factor alone, and make every such comparison.

  - id: inf-063
    difficulty: medium
    topic: ombudsman offices
    passage: |-
      An ombudsman investigates citizens’ complaints about government agencies but typically can only recommend remedies, not impose them. Political scientist Tendai Moyo argues that agencies will routinely follow such recommendations only if the ombudsman is free to publish its findings. That freedom is no guarantee, she adds, since agencies may feel little pressure when journalists ignore the reports or when legislators are indifferent. Consider two provinces with ombudsmen of the typical kind: agencies in the northern one follow nearly every recommendation, while agencies in the southern one follow few. If Moyo is correct, it can be concluded that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the southern ombudsman is not permitted to make its findings public.'
        mistake: |-
          Secrecy would explain the poor record, but Moyo says that publishing is no guarantee. The southern office might publish its findings and still be ignored.
      - text: 'the southern ombudsman’s reports receive little attention from journalists.'
        mistake: |-
          Inattentive journalists are one possible reason for failure. Indifferent legislators or a ban on publishing could also be responsible, so this one can’t be singled out.
      - text: 'the northern ombudsman is allowed to share the results of its investigations.'
        correct: true
      - text: 'the northern ombudsman has more freedom to publish than the southern one has.'
        mistake: |-
          Different outcomes seem to call for different freedoms. But both offices could be equally free to publish, with the southern one failing for another reason.
    rationale: |-
      “Only if” makes freedom to publish a requirement for success. The northern ombudsman succeeds, so it must have that freedom. The southern ombudsman’s failure proves less, because an office can meet the requirement and fail anyway.
      With a necessary condition, you can reason from success back to the condition. You can’t reason from failure to the condition’s absence.

  - id: inf-064
    difficulty: easy
    topic: Chola naval expeditions
    passage: |-
      Around 1025, the Chola dynasty of southern India sent a fleet against ports in Southeast Asia. Historians still debate the expedition’s purpose. Anjali Kulkarni argues that the Cholas never tried to govern the ports; in her view, they wanted to open them to southern Indian traders, and they succeeded. Both trading groups and royal officials of the period customarily recorded their activities in stone inscriptions wherever they worked. If Kulkarni is right, any Chola-era inscriptions that are discovered at the ports in the future will be more likely to ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'describe the dealings of Indian merchants than the decisions of Chola governors.'
        correct: true
      - text: 'list taxes collected by Chola officials than goods sold by Indian merchants.'
        mistake: |-
          Collecting taxes is something a government does. Such records would suggest that the Cholas ruled the ports, which is the view that Kulkarni rejects.
      - text: 'announce laws issued by Chola kings than agreements made by trading groups.'
        mistake: |-
          Chola kings did send the fleet, but Kulkarni says that they never tried to govern the ports. She would expect trade agreements there, not royal laws.
      - text: 'record the departure of Indian traders from the ports than the arrival of new ones.'
        mistake: |-
          This focuses on the right people but gets the trend backward. If the expedition succeeded in opening the ports, traders should have been arriving.
    rationale: |-
      Kulkarni thinks that the expedition brought traders to the ports but not Chola rule. Since both traders and officials left inscriptions wherever they worked, her view predicts records of trade and few or no records of government.
      To test a historical claim, picture what evidence people would have left behind if the claim were true.

  - id: inf-065
    difficulty: hard
    topic: salary transparency
    passage: |-
      After a software firm disclosed its salaries internally, resignations rose among employees who earned less than their peers. One account attributes such departures to resentment; another holds that a peer’s salary matters only as evidence of what competing employers would pay. Economist Noa Avital notes that the disclosure specified the source of each disparity. Some peers earned more because the firm had matched a competitor’s offer, others because of a clerical quirk in old contracts, which employees understood to have no counterpart elsewhere. For a disparity of a given size, resignations rose equally in the two cases, suggesting that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the employees who resigned had generally overestimated what the firm’s competitors would be willing to pay them.'
        mistake: |-
          This assumes that employees mistook the quirk for a sign of market pay. They understood that it wasn’t one, and we never learn what they earned after leaving.
      - text: 'the size of a disparity had less bearing on an employee’s decision to leave than the source of that disparity did.'
        mistake: |-
          Avital held size constant, which may make it seem unimportant. But source is the factor that she found to make no difference; the effect of size isn’t reported.
      - text: 'the two kinds of disparity were about equally useful to employees as evidence of their prospects at other firms.'
        mistake: |-
          Equal resignations would imply this only if the second account were right. The text says employees knew that the contract quirk had no counterpart at other firms.
      - text: 'a disparity could prompt an employee to leave without altering that employee’s estimate of the pay available elsewhere.'
        correct: true
    rationale: |-
      A matched offer tells employees something about outside pay, but a quirk unique to this firm doesn’t. If salaries mattered only as market evidence, the quirk should have caused no extra resignations. It caused just as many, so people left even when they had learned nothing about other employers.
      To judge rival explanations, find the case in which one of them predicts no effect, and see what happened there.

  - id: inf-066
    difficulty: easy
    topic: nautilus buoyancy
    passage: |-
      A nautilus avoids sinking because gas-filled chambers in its shell provide enough lift to offset the weight of both the shell and the animal’s soft body. The shell must also withstand water pressure, which increases with depth and can crush the chambers. Using a computer model, a biologist tested what would happen if the shell’s walls were thicker but its chambers stayed the same size. The thicker shell was stronger, but it was also heavier and gained no extra lift. The model suggests that a nautilus with such a shell would ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'float more easily but be crushed at a shallower depth.'
        mistake: |-
          This reverses both effects. Added weight makes floating harder, and added strength lets the shell withstand the greater pressure found in deeper water.
      - text: 'survive at greater depths but have more trouble staying afloat.'
        correct: true
      - text: 'resist greater pressure and be able to support a heavier body.'
        mistake: |-
          The first half is right, but strength isn’t what holds the body up in water. Lift does that, and the heavier shell uses up more of it.
      - text: 'need less gas in its chambers to keep itself from sinking.'
        mistake: |-
          Gas supplies the lift that offsets weight. An animal with a heavier shell would need more lift to keep from sinking, so less gas would make matters worse.
    rationale: |-
      Thicker walls have two effects. They make the shell stronger, so it can take the higher pressure of deeper water. They also add weight without adding lift, so the animal is more likely to sink.
      When a change brings both a benefit and a cost, follow each to its result and look for the choice that gets both right.

  - id: inf-067
    difficulty: medium
    topic: Messiaen's birdsong
    passage: |-
      When composer Olivier Messiaen adapted birdsong for the piano, he slowed it, lowered its pitch, and often enriched single notes into chords. Music student Linh Luong arranged ten birds’ songs in the same manner and found that experienced birdwatchers could rarely name the species. Her instructor supposed that the songs had simply become too slow and low to be recognized. Luong then took field recordings of the same birds, slowed and lowered them exactly as much, and played them for equally experienced birdwatchers, who named nearly every species. This result suggests that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'birdwatchers depend more on a song’s speed than on its pitch when identifying a species.'
        mistake: |-
          Luong changed speed and pitch together, so she can’t compare their importance. Besides, listeners still identified the birds after both had been altered.
      - text: 'the arrangements would have been recognized if Luong had left out the added chords.'
        mistake: |-
          The chords are one remaining suspect, but so is the sound of the piano itself. The second test doesn’t show which remaining difference caused the trouble.
      - text: 'slowing and lowering a bird’s song makes its distinctive features easier to notice.'
        mistake: |-
          Listeners did well with the altered recordings, but they weren’t tested on unaltered ones. The changes did little harm, which doesn’t mean that they helped.
      - text: 'the changes that the instructor cited do not by themselves explain the first group’s difficulty.'
        correct: true
    rationale: |-
      The instructor blamed slowness and low pitch. Luong’s field recordings were just as slow and low, yet listeners recognized them. Something else about the arrangements, perhaps the chords or the piano’s tone, must have contributed to the difficulty.
      A test that eliminates one explanation doesn’t automatically prove another. If several possibilities remain, don’t choose among them.

  - id: inf-068
    difficulty: hard
    topic: basilisk lizard water running
    passage: |-
      Basilisk lizards sprint across water with the help of fringes on their toes. A biologist brackets the fringes’ origin between two events. Because all living basilisk species have them, she reasons, the fringes had appeared by the time those species diverged from one another; because basilisks’ closest relatives, which live in trees, lack them, the fringes appeared after the basilisk lineage separated from that of the tree dwellers. Suppose, however, that embryos of the tree dwellers were found to develop the same fringes and then reabsorb them, a pattern characteristic of features that a lineage once possessed and has lost. Such a finding would ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'undermine her estimate of how old the fringes could be but not her estimate of how old they must at least be.'
        correct: true
      - text: 'imply that the fringes appeared nearer to the divergence of the living basilisk species than she had supposed.'
        mistake: |-
          That divergence is the more recent of her two events. Traces of fringes in the tree dwellers would push the origin further into the past, away from it.
      - text: 'indicate that the ancestors of both lineages could run across water before the two lineages separated.'
        mistake: |-
          The finding would suggest that those ancestors had fringes. But fringes only help with running on water; having them doesn’t show that an animal could do it.
      - text: 'weaken her case that the fringes predate the living basilisk species but not her case that they postdate the earlier split.'
        mistake: |-
          One of her limits would fail, but this picks the wrong one. Evidence about the tree dwellers affects the argument based on them, which concerns the earlier split.
    rationale: |-
      The biologist sets a minimum age (the fringes existed before today’s basilisks diverged) and a maximum age (they arose after the split from the tree dwellers). If the tree dwellers once had fringes, the trait could predate that split, so the maximum fails. All basilisks still share the trait, so the minimum stands.
      When a date is bracketed, match each limit to its evidence and see which evidence has changed.

  - id: inf-069
    difficulty: easy
    topic: Baltic Way
    passage: |-
      On August 23, 1989, as many as two million people joined hands across Estonia, Latvia, and Lithuania to call for independence from the Soviet Union. Their human chain, known as the Baltic Way, stretched more than 600 kilometers. Much of the route crossed countryside with few residents, so if participants had simply gone to the point nearest their homes, the cities would have been crowded and long rural stretches left empty. Organizers instead assigned communities to particular stretches and arranged buses to take people there. The chain’s success thus depended in part on ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'spreading participants along the route according to a plan.'
        correct: true
      - text: 'choosing a route that avoided thinly populated areas.'
        mistake: |-
          Avoiding the countryside would have been one solution, but the text says that much of the route went straight through areas with few residents.
      - text: 'letting participants stand wherever was most convenient.'
        mistake: |-
          Convenience might encourage people to attend, but the text explains that going to the nearest point would have left long gaps in the chain.
      - text: 'bringing rural residents into the cities to enlarge the crowds.'
        mistake: |-
          Buses did move people, but this has them going the wrong way. The cities had plenty of participants; the rural stretches were the places that needed more.
    rationale: |-
      A chain needs people along its whole length, and the countryside had too few. Organizers solved that problem by assigning stretches and busing people to them. The chain worked partly because participants were deliberately distributed.
      When a text describes a problem and then what people did about it, a conclusion beginning with “thus” usually sums up how that action helped.

  - id: inf-070
    difficulty: hard
    topic: GPS and spatial memory
    passage: |-
      Habitual users of satellite navigation tend to score poorly on tests of spatial memory, but the direction of influence is disputed. Psychologist Thiri Aung tested a delivery company’s couriers at hiring and again three years later. Some had been randomly assigned to depots that required navigation devices or to depots that prohibited them; these groups began with equal scores, but only the former’s scores fell. At the remaining depots, couriers could choose. Those who adopted the devices had scored lower at hiring than those who declined them, and each group’s scores then changed just as its randomly assigned counterpart’s did. A researcher who saw only the final scores from the depots allowing a choice, and who attributed the gap to the devices, would therefore be ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'mistaking a difference that led couriers to adopt the devices for an effect that the devices do not have.'
        mistake: |-
          Adopters did start with lower scores, but that’s only half the story. The randomly assigned groups show that the devices really do lower scores.
      - text: 'underestimating the devices’ effect, since the couriers who adopted them had less ability to lose.'
        mistake: |-
          Starting low might seem to leave less room to fall. Yet adopters’ scores fell just as much as assigned users’ did, and their low start widens the final gap.
      - text: 'correct that the devices affect spatial memory but mistaken in thinking the effect as large as the gap.'
        correct: true
      - text: 'correct about the size of the devices’ effect on voluntary users but not about its size for other users.'
        mistake: |-
          Voluntary and assigned users declined by the same amount, so the effect doesn’t differ between them. The final gap misstates it for both, because it includes an earlier difference.
    rationale: |-
      The randomly assigned groups started level and ended apart, so the devices do lower scores. Where couriers chose, adopters started behind and then fell further. Their final gap is the original difference plus the devices’ effect, so crediting all of it to the devices exaggerates a real effect.
      Two competing explanations can both be true. Check where the groups started before you interpret where they finished.

  - id: inf-071
    difficulty: medium
    topic: marine iguana shrinking
    passage: |-
      During El Niño events, when the sea around the Galápagos Islands warms, marine iguanas can actually become shorter. A student hypothesizes that heat itself acts on the animals’ bodies to trigger the shrinking. As evidence, she points to measurements from three colonies showing that iguanas shrank most where the water had warmed most. But the red and green algae that marine iguanas eat die back as the water warms, with the greatest losses in the warmest places, and prolonged hunger can cause an animal’s body to break down its own tissues. Thus, ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the colonies where iguanas shrank least were probably those that lost the most algae.'
        mistake: |-
          Iguanas shrank least where the water warmed least, and those places would have lost the least algae. This pairs the two trends the wrong way around.
      - text: 'the pattern she cites could have arisen even if heat has no direct effect on iguanas.'
        correct: true
      - text: 'the measurements show that hunger contributes more to the shrinking than heat does.'
        mistake: |-
          Hunger is a reasonable alternative, but the hottest sites were also the hungriest. Measurements in which both rise together can’t show which one matters more.
      - text: 'well-fed iguanas would likely shrink as much in warm water as hungry iguanas do.'
        mistake: |-
          This is what the student’s hypothesis might predict. The last sentence gives a reason to doubt her evidence, so it can’t lead to a conclusion that assumes she’s right.
    rationale: |-
      Warmer water means less food, and hunger could shrink an iguana. The warmest colonies would then show the most shrinking whether or not heat acts on the animals directly. The student’s evidence fits both explanations, so it doesn’t establish hers.
      Finding another possible cause shows that a claim is unproven. Be careful not to leap to saying that the other cause has been proven.

  - id: inf-072
    difficulty: hard
    topic: ammonite sutures
    passage: |-
      The walls dividing an ammonite’s shell met its outer surface in seams, called sutures, that were elaborately folded in some species. One traditional interpretation treats such folding as reinforcement against water pressure and hence as a mark of life at depth. Paleontologist Samir Belkacem printed model shells from a fixed quantity of material, so that more folding meant thinner walls. Folding improved resistance to concentrated forces like those of a bite, but it hastened collapse under pressure applied evenly from all sides, as water applies it. Assuming that shell-crushing predators hunted mainly in the shallows, the models suggest that among ammonites investing equally in shell material, ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'those with simple sutures would have been safest from predators in the habitats where water pressure was lowest.'
        mistake: |-
          Pressure is lowest in the shallows, which is where the predators hunted. Simple sutures resist bites poorly, so those animals would have faced the most attacks there.
      - text: 'elaborate sutures would have been most beneficial where the traditional interpretation would least expect them.'
        correct: true
      - text: 'elaborate sutures would have favored life at depth, though not for the reason traditionally given.'
        mistake: |-
          The models do suggest a new function, resisting bites. But that benefit applies in the shallows, while at depth the thinner, folded walls would be a liability.
      - text: 'those with simple sutures would have had to accept a narrower range of depths in return for stronger walls.'
        mistake: |-
          This sounds like the trade-off, but simple sutures came with walls that withstood more water pressure. They would allow a greater range of depths, at the price of weaker bite resistance.
    rationale: |-
      Folding helps against bites and hurts against water pressure. Bites were the danger in shallow water, and pressure is the danger in deep water, so folding would pay off most in the shallows. The traditional interpretation places folded sutures in the deep, just the opposite.
      With a trade-off, match each strength to the setting that rewards it. Then translate indirect wording, such as “would least expect,” into plain terms.

  - id: inf-073
    difficulty: easy
    topic: fado performance
    passage: |-
      While cataloging a collector’s recordings of fado, a style of song associated with Lisbon, Portugal, a library intern worked only from the printed lyrics. She counted 200 different sets of lyrics and, assuming that each had its own tune, reported that the collection preserved 200 melodies. In traditional fado, however, singers commonly perform new poems to existing melodies, so a single tune may carry dozens of different texts. Since the collection consists of traditional fado, it most likely ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'includes more melodies than it does sets of lyrics.'
        mistake: |-
          This would follow if each poem were sung to many tunes. The text describes the opposite practice, in which one tune is used for many poems.
      - text: 'has fewer sets of lyrics than the intern counted.'
        mistake: |-
          The intern counted the lyrics directly, and nothing suggests that she miscounted. Her error lay in assuming that every set had a different tune.
      - text: 'contains fewer melodies than the intern reported.'
        correct: true
      - text: 'features singers who composed their own melodies.'
        mistake: |-
          The singers are said to perform new poems, but they set them to tunes that already exist. Nothing indicates that they wrote the music themselves.
    rationale: |-
      The intern reached 200 melodies by assuming one tune for each set of lyrics. In traditional fado, many sets of lyrics share a tune, so 200 texts probably use fewer than 200 melodies.
      When a text corrects an assumption, go back to the conclusion that was built on it and decide whether that figure should go up or down.

  - id: inf-074
    difficulty: medium
    topic: galaxy rotation curves
    passage: |-
      By measuring how fast gas circles a galaxy’s center, astronomers can estimate the mass lying inside the gas’s orbit, including dark matter, which emits no light. Matter distributed evenly around the outside of that orbit has no net effect on the gas’s speed. Elena Carrasco traced one galaxy’s gas out to 60,000 light-years from the center, beyond which the gas was too faint to detect, and calculated a mass five times that of the galaxy’s visible matter. Because galaxies’ roughly spherical halos of dark matter are thought to extend far past their detectable gas, Carrasco’s calculation ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'probably overstates the mass within 60,000 light-years of the center.'
        mistake: |-
          This would follow if the outer halo sped up the gas. But matter spread evenly outside the orbit has no net effect, so it doesn’t inflate the estimate.
      - text: 'accounts for the galaxy’s visible matter but not for any of its dark matter.'
        mistake: |-
          The calculation misses only the dark matter beyond the gas. It includes the dark matter inside the orbit, which is why the result exceeds the visible mass.
      - text: 'indicates that most of the galaxy’s dark matter lies beyond its detectable gas.'
        mistake: |-
          That may be true of the galaxy, but her calculation can’t indicate it. Gas speeds reveal nothing about how much matter surrounds the outermost measured orbit.
      - text: 'is likely to fall short of the mass of the galaxy as a whole.'
        correct: true
    rationale: |-
      Carrasco’s method counts only the mass inside the farthest gas she could detect. The halo is thought to continue well beyond that point, so some of the galaxy’s mass was left out. Her figure may be right for the inner region but too small for the entire galaxy.
      Notice where a measurement stops. Whatever lies past that boundary is uncounted, not absent.

  - id: inf-075
    difficulty: hard
    topic: nostalgia and belonging
    passage: |-
      People often report surprisingly little loss of belonging shortly after being excluded. Some psychologists infer that brief exclusion barely registers. Daniel Yazzie contends instead that it registers sharply but spontaneously triggers nostalgic memories, which repair much of the damage before it can be measured; people who feel accepted, he holds, neither summon such memories nor need them. In a planned experiment, participants will be either included in or excluded from a game. Half of each group will then rest, while the other half perform a counting task that prevents reminiscing but has no other bearing on feelings of belonging. Yazzie’s account, unlike the rival one, predicts that in ratings of belonging collected afterward, ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'participants who counted will score well below those who rested, whether they were included or excluded.'
        mistake: |-
          Counting matters only by blocking nostalgia. Yazzie says that people who feel accepted don’t summon nostalgic memories, so the included participants would have nothing to lose by counting.
      - text: 'included and excluded participants will differ more if they counted than if they rested.'
        correct: true
      - text: 'excluded participants who rested will score nearly as high as included participants who rested.'
        mistake: |-
          Yazzie does expect this, but so do psychologists who think that exclusion barely registers. The question asks for a prediction that separates the two accounts.
      - text: 'excluded participants will score higher if they were occupied with counting than if they rested.'
        mistake: |-
          A distraction might seem to ease hurt feelings. On Yazzie’s account, though, counting blocks the memories that repair the hurt, so these participants should score lower.
    rationale: |-
      Yazzie thinks that nostalgia hides the harm of exclusion. Resting allows that repair, leaving only a small gap between included and excluded players. Counting blocks it, so the full gap should appear. The rival view expects a small gap either way.
      When you’re asked what one account predicts “unlike” another, work out both sets of predictions and discard anything that they share.
